import { addProviderKey } from '../support/aiSettings';
import {
  expectView,
  getButton,
  getPromptRow,
  launchApp,
  openView,
} from '../support/app';
import { createPrompt, expectBody, leaveEditor } from '../support/editor';
import { expectVersionSources, openHistory } from '../support/history';
import { acceptSuggestion, requestSuggestion } from '../support/improve';
import { expect, test } from '../support/test';

test('an accepted suggestion replaces the body, as an AI version in AI Improved', async ({
  page,
}) => {
  await launchApp(page);
  await addProviderKey(page, 'deepseek');
  await createPrompt(page, { title: 'Poem', body: 'Write a short poem.' });

  await requestSuggestion(page, { provider: 'DeepSeek', preset: 'Shorter' });
  await acceptSuggestion(page);

  await expectBody(page, 'Draft concise poem.');
  await openHistory(page);
  await expectVersionSources(page, ['AI', 'Edit']);
  await getButton(page, 'Back').click();
  await leaveEditor(page);
  await openView(page, 'AI Improved');
  await expectView(page, 'AI Improved', 1);
  await expect(getPromptRow(page, 'Poem')).toBeVisible();
});
