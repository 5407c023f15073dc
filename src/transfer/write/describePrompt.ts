// What the two formats for reading, HTML and text, say about a prompt.
import { formatISO } from 'date-fns/formatISO';
import { joinCategoryPath, joinTagNames } from '../nameLists';
import type { ExportedPrompt } from './FileWriter';

export function formatLocalDate(time: number): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns lines such as "Tags: email, sales", leaving out what the prompt lacks. */
export function describePrompt(prompt: ExportedPrompt): string[] {
  return Object.entries({
    Category: joinCategoryPath(prompt.categoryPath),
    Tags: joinTagNames(prompt.tags),
    Favorite: prompt.isFavorite ? 'yes' : '',
    Created: formatLocalDate(prompt.createdAt),
    Updated: formatLocalDate(prompt.updatedAt),
  })
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `${label}: ${value}`);
}
