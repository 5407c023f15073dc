import { once } from 'node:events';
import { createServer } from 'node:net';
import { startScript } from '../../dev/scriptProcess';

let listener;
let occupiedPort;
let command;

beforeAll(async () => {
  listener = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  occupiedPort = listener.address().port;
});
afterAll(() => listener.close());
afterEach(() => command.stop());

function startDevCommand(environment = {}, args = []) {
  command = startScript(
    'scripts/dev.ts',
    {
      DATABASE_URL: `postgres://127.0.0.1:${occupiedPort}/none`,
      PREVIEW_PORT: '0',
      ...environment,
    },
    args,
  );
}

test('without PostgreSQL, it names DATABASE_URL and still serves the preview', async () => {
  startDevCommand();
  const previewUrl = await command.waitForOutput(/Preview: (\S+)/);
  expect((await fetch(previewUrl)).status).toBe(200);
  expect((await command.stop()).output).toContain('DATABASE_URL');
});

test('a taken preview port is an error that names PREVIEW_PORT', async () => {
  startDevCommand({ PREVIEW_PORT: String(occupiedPort) });
  expect(await command.result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('PREVIEW_PORT'),
  });
});

test('--live-ai names the missing model setting', async () => {
  startDevCommand({}, ['--live-ai']);
  expect(await command.result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('AI_PROVIDER'),
  });
});
