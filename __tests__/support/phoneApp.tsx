// Steps for the tests that render the whole app.
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../App';
import { createTestPhone } from './phoneServices';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectMenuItem(menuName, itemName) {
  await pressButton(menuName);
  fireEvent.press(
    await screen.findByRole('menuitem', { name: itemName, disabled: false }),
  );
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectHeading(name) {
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}

export function expectClipboard(phone, text) {
  return waitFor(() =>
    expect(phone.services.clipboard.setText).toHaveBeenLastCalledWith(text),
  );
}

/** A first launch, without sync, on a phone whose library holds `prompts`. */
export async function launchApp(prompts = []) {
  const phone = await createTestPhone(prompts);
  render(<App services={phone.services} />);
  await pressButton('Use without sync');
  await expectHeading(`All ${prompts.length}`);
  return phone;
}
