import Papa from 'papaparse';
import { CSV_COLUMNS, CSV_FORMULA_PATTERN } from '../fileLayouts';
import { joinCategoryPath, joinTagNames } from '../nameLists';
import { formatIsoDate, type FileWriter } from './FileWriter';

const LINE_END = '\r\n';

export const csvWriter: FileWriter = {
  extension: 'csv',
  mimeType: 'text/csv',
  // Excel reads a file as UTF-8 only if it has a byte-order mark.
  formatHeader: () => Papa.BYTE_ORDER_MARK + CSV_COLUMNS.join(',') + LINE_END,
  formatPrompt(prompt) {
    const cells = {
      id: prompt.id,
      title: prompt.title,
      body: prompt.body,
      tags: joinTagNames(prompt.tags),
      category: joinCategoryPath(prompt.categoryPath),
      favorite: String(prompt.isFavorite),
      created: formatIsoDate(prompt.createdAt),
      updated: formatIsoDate(prompt.updatedAt),
    };
    return Papa.unparse([CSV_COLUMNS.map(column => cells[column])], {
      quotes: true,
      escapeFormulae: CSV_FORMULA_PATTERN,
    });
  },
  separator: LINE_END,
  footer: LINE_END,
};
