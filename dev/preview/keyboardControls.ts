// Keyboard behavior that a phone's operating system provides, and react-native-web does not.
import { sortBy } from 'es-toolkit';
import { tabbable } from 'tabbable';

const SPACE_ACTIVATED_ROLES = [
  'checkbox',
  'radio',
  'switch',
  'tab',
  'menuitem',
];

function activateOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (
    key === ' ' &&
    target instanceof HTMLDivElement &&
    SPACE_ACTIVATED_ROLES.includes(target.role ?? '')
  ) {
    event.preventDefault();
    target.click();
  }
}

/** The list recycles its rows, so their order in the document differs from their order on screen. */
function tabInVisualOrder(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  const list =
    event.key === 'Tab' &&
    !event.defaultPrevented &&
    target.closest('[role="list"]');
  if (!list) {
    return;
  }
  event.preventDefault();
  const listControls = sortBy(tabbable(list), [
    control =>
      control.closest('[role="listitem"]')?.getBoundingClientRect().top,
  ]);
  const controls = tabbable(document.body);
  const listIndex = controls.findIndex(control => list.contains(control));
  controls.splice(listIndex, listControls.length, ...listControls);
  const nextIndex = controls.indexOf(target) + (event.shiftKey ? -1 : 1);
  controls.at(nextIndex % controls.length)?.focus();
}

export function installKeyboardControls(): void {
  window.addEventListener('keydown', activateOnSpace, { capture: true });
  window.addEventListener('keydown', tabInVisualOrder, { capture: true });
}
