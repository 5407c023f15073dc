// Steps and locators for the Improve sheet.
import { getButton, getSheet, getTextbox } from './app';
import { expect } from './test';

/** A provider chip, a preset chip or one of Review's views. */
export function getOption(page, name) {
  return getSheet(page).getByRole('radio', { name, exact: true });
}

export function getSubmitButton(page) {
  return getSheet(page).getByRole('button', {
    name: /^(Agree and improve|Improve)$/,
  });
}

export function getAcceptButton(page) {
  return getSheet(page).getByRole('button', { name: /^Accept( anyway)?$/ });
}

/** Starts in the editor. */
export async function openImproveSheet(page) {
  await getButton(page, 'Improve').click();
  await expect(page.getByRole('dialog', { name: 'Improve' })).toBeVisible();
}

export async function closeImproveSheet(page) {
  await getButton(getSheet(page), 'Close').click();
  await expect(getSheet(page)).toBeHidden();
}

/** Fills in the Choose step and sends the request. Omitted values stay as they are. */
export async function submitChoice(
  page,
  { provider, preset, instruction } = {},
) {
  for (const name of [provider, preset].filter(Boolean)) {
    await getOption(page, name).click();
  }
  if (instruction !== undefined) {
    await getTextbox(page, 'Instruction').fill(instruction);
  }
  await getSubmitButton(page).click();
}

/** Starts in the editor and ends in Review. */
export async function requestSuggestion(page, choice) {
  await openImproveSheet(page);
  await submitChoice(page, choice);
  await expect(getAcceptButton(page)).toBeVisible();
}

export async function acceptSuggestion(page) {
  await getAcceptButton(page).click();
  await expect(getSheet(page)).toBeHidden();
}

export async function refineSuggestion(page, instruction) {
  await getTextbox(page, 'Refine').fill(instruction);
  await getButton(page, 'Send').click();
}

/** Checks the text that Accept would save. Ends in the Edit view. */
export async function expectSuggestion(page, expected) {
  await getOption(page, 'Edit').click();
  await expect(getTextbox(page, 'Suggestion')).toHaveValue(expected);
}
