import {
  JSON_END_LINE,
  JSON_FORMAT_NAME,
  JSON_FORMAT_VERSION,
  JSON_MIME_TYPE,
  JSON_PROMPTS_START_LINE,
} from '../fileLayouts';
import { formatIsoDate, type FileWriter } from './FileWriter';

const RECORD_SEPARATOR = ',\n';

function formatList(name: string, records: readonly object[]): string {
  const lines = records.map(record => JSON.stringify(record));
  return `"${name}":[\n${lines.join(RECORD_SEPARATOR)}\n],\n`;
}

function formatOptionalDate(time: number | null): string | null {
  return time === null ? null : formatIsoDate(time);
}

export const jsonWriter: FileWriter = {
  extension: 'json',
  mimeType: JSON_MIME_TYPE,
  // The file holds no export time, so an unchanged library always produces the same bytes.
  formatHeader: ({ categories, tags, presets }) =>
    `{"format":"${JSON_FORMAT_NAME}","formatVersion":${JSON_FORMAT_VERSION},\n` +
    formatList('categories', categories) +
    formatList('tags', tags) +
    formatList('presets', presets) +
    `${JSON_PROMPTS_START_LINE}\n`,
  formatPrompt: ({ versions, ...prompt }) =>
    JSON.stringify({
      ...prompt,
      createdAt: formatIsoDate(prompt.createdAt),
      updatedAt: formatIsoDate(prompt.updatedAt),
      deletedAt: formatOptionalDate(prompt.deletedAt),
      lastUsedAt: formatOptionalDate(prompt.lastUsedAt),
      versions: versions?.map(version => ({
        ...version,
        createdAt: formatIsoDate(version.createdAt),
      })),
    }),
  separator: RECORD_SEPARATOR,
  footer: `\n${JSON_END_LINE}\n`,
};
