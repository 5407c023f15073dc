import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import {
  enterText,
  expectHeading,
  expectText,
  launchApp,
  pressButton,
  selectMenuItem,
} from '../support/phoneApp';

const PROMPT = { title: 'Greeting', body: 'Hi {{name}}' };

async function selectPrompt(title) {
  fireEvent(await screen.findByRole('button', { name: title }), 'longPress');
  await expectHeading('1 selected');
}

it('displays the empty state after a fresh install', async () => {
  await launchApp();

  await expectText('No prompts yet — create your first');
});

it('creates a prompt', async () => {
  await launchApp();

  await pressButton('New prompt');
  await enterText('Title', 'Launch email');
  await pressButton('Back');

  await expectHeading('All 1');
  await expectText('Launch email');
});

it('tags the selection', async () => {
  await launchApp([PROMPT]);

  await selectPrompt(PROMPT.title);
  await pressButton('Tag');
  await enterText('Find or create tag', 'writing');
  await pressButton('Apply');

  expect(await screen.findByHintText(/, writing$/)).toHaveAccessibleName(
    PROMPT.title,
  );
});

it('deletes the open prompt after a confirmation', async () => {
  await launchApp([PROMPT]);

  await pressButton(PROMPT.title);
  await selectMenuItem('Prompt menu', 'Delete');
  await pressButton('Delete');

  await expectHeading('All 0');
});

it('searches the bodies', async () => {
  await launchApp([PROMPT, { title: 'Menu', body: 'Dinners for a café' }]);

  await enterText('Search', 'CAFE');

  await expectHeading('All 1');
  await expectText('Menu');
});

it('offers no Retry for a search that is too long', async () => {
  await launchApp([PROMPT]);

  await enterText('Search', 'x'.repeat(501));

  await expectText('A search can have at most 500 characters.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('ends the selection on the back button', async () => {
  const phone = await launchApp([PROMPT]);
  await selectPrompt(PROMPT.title);

  act(phone.pressBackButton);

  await expectHeading('All 1');
});

it('reuses its database connection after Android recreates the activity', async () => {
  const phone = await launchApp([PROMPT]);

  screen.unmount();
  render(<App services={phone.services} />);

  await expectHeading('All 1');
  expect(phone.services.openSqlConnection).toHaveBeenCalledTimes(1);
});
