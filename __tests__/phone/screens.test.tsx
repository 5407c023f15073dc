import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryFile } from '../../dev/memoryFiles';
import {
  enterText,
  expectClipboard,
  expectHeading,
  expectText,
  launchApp,
  pressButton,
  selectMenuItem,
} from '../support/phoneApp';

async function launchInEditor(body) {
  const phone = await launchApp([{ title: 'Greeting', body }]);
  await pressButton('Greeting');
  return phone;
}

it("counts tokens and characters in the editor's footer", async () => {
  await launchInEditor('hello world');

  await expectText('2 tokens · 11 characters');
});

it('fills and copies a template', async () => {
  const phone = await launchInEditor('Hi {{name}}');

  await selectMenuItem('Prompt menu', 'Use template');
  await enterText('name', 'Ada');
  await pressButton('Copy');

  await expectClipboard(phone, 'Hi Ada');
});

it('lists a version with its device in History', async () => {
  await launchInEditor('hello world');

  await selectMenuItem('Prompt menu', 'History');

  await expectText(/Test phone/);
});

it('opens Find/Replace', async () => {
  await launchInEditor('hello world');

  await selectMenuItem('Prompt menu', 'Find/Replace');

  expect(await screen.findByLabelText('Replace with')).toBeOnTheScreen();
});

it('reports that Improve needs internet', async () => {
  await launchInEditor('hello world');

  await selectMenuItem('Prompt menu', 'Improve');
  await screen.findByLabelText('Instruction');
  await pressButton(/improve$/i);

  await expectText('Needs internet');
});

it('copies a favorite from Quick access', async () => {
  const phone = await launchApp([
    { title: 'Greeting', body: 'Hello', isFavorite: true },
  ]);

  await pressButton('Quick access');
  await pressButton('Copy Greeting');

  await expectClipboard(phone, 'Hello');
});

it('exports to the share sheet', async () => {
  const phone = await launchApp([{ title: 'Greeting', body: 'Hello' }]);

  await selectMenuItem('Library menu', 'Export');
  await pressButton('Export');

  await waitFor(() =>
    expect(phone.services.fileSharer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ directory: 'exports' }),
      'application/json',
    ),
  );
});

it.each([
  ['prompts.json', '[{"title":"Café","body":"你好"}]'],
  ['prompts.csv', 'title,body\nCafé,你好'],
])('imports %s', async (fileName, content) => {
  const phone = await launchApp();
  phone.services.filePicker.pickFile.mockResolvedValue(
    createMemoryFile(fileName, content),
  );

  await pressButton('Import');

  await expectText(/^1 added/);
});

it.each(['Editor', 'Appearance', 'Layout', 'AI', 'Sync', 'Backup', 'Data'])(
  'opens the %s settings',
  async section => {
    await launchApp();

    await pressButton('Open drawer');
    // The drawer unhides its content through an animated prop, which bypasses React's tree.
    fireEvent.press(
      screen.getByLabelText('Settings', { includeHiddenElements: true }),
    );
    await pressButton(section);

    await expectHeading(section);
  },
);
