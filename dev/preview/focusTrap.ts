// Keyboard focus for sheets, dialogs and menus, which a phone's operating system manages itself.
import { tabbable } from 'tabbable';

const MODAL_SELECTOR = '[aria-modal="true"], [role="menu"]';

function findOpenModals(): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(MODAL_SELECTOR)].filter(
    modal => !modal.closest('[aria-hidden="true"]'),
  );
}

function getFocusStep(event: KeyboardEvent, modal: HTMLElement): number {
  if (event.key === 'Tab') {
    return event.shiftKey ? -1 : 1;
  }
  const menuSteps: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
  return modal.role === 'menu' ? (menuSteps[event.key] ?? 0) : 0;
}

function cycleFocus(event: KeyboardEvent): void {
  const modal = findOpenModals().at(-1);
  const step = modal ? getFocusStep(event, modal) : 0;
  if (!modal || step === 0) {
    return;
  }
  event.preventDefault();
  const controls = tabbable(modal);
  const focusedIndex = controls.findIndex(
    control => control === document.activeElement,
  );
  controls.at((focusedIndex + step) % controls.length)?.focus();
}

/** What the app hides from screen readers, such as the list beside the open drawer, cannot take focus either. */
function updateInertness(mutations: MutationRecord[]): void {
  for (const { type, target } of mutations) {
    if (type === 'attributes' && target instanceof HTMLElement) {
      target.inert = target.ariaHidden === 'true';
    }
  }
}

/** Moves focus into a modal that opens, keeps it there, and returns it when the modal closes. */
export function installFocusTrap(): void {
  const openersByModal = new Map<HTMLElement, HTMLElement | null>();

  function updateFocus(mutations: MutationRecord[]): void {
    updateInertness(mutations);
    const openModals = findOpenModals();
    for (const [modal, opener] of openersByModal) {
      if (!openModals.includes(modal)) {
        openersByModal.delete(modal);
        const isFocusLost =
          document.activeElement === document.body ||
          modal.contains(document.activeElement);
        if (isFocusLost) {
          opener?.focus({ preventScroll: true });
        }
      }
    }
    for (const modal of openModals.filter(
      openModal => !openersByModal.has(openModal),
    )) {
      openersByModal.set(modal, document.activeElement as HTMLElement | null);
      if (!modal.contains(document.activeElement)) {
        tabbable(modal)[0]?.focus({ preventScroll: true });
      }
    }
  }

  new MutationObserver(updateFocus).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
  window.addEventListener('keydown', cycleFocus, { capture: true });
}
