import { getDisplayTitle } from '../../core/promptSummary';
import { describePrompt } from './describePrompt';
import type { FileWriter } from './FileWriter';

export const textWriter: FileWriter = {
  extension: 'txt',
  mimeType: 'text/plain',
  formatHeader: () => '',
  formatPrompt: prompt =>
    [
      getDisplayTitle(prompt.title),
      ...describePrompt(prompt),
      '',
      prompt.body,
    ].join('\n'),
  separator: '\n\n---\n\n',
  footer: '\n',
};
