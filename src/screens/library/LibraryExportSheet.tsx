import type { ReactElement } from 'react';
import type { SheetVisibilityProps } from '../../components/Sheet';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { formatNumber } from '../../core/formatCount';
import { DEFAULT_LIBRARY_QUERY } from '../../core/libraryQuery';
import { listPromptIds } from '../../db/promptList';
import { ExportSheet } from '../transfer/ExportSheet';
import {
  isTagFilterActive,
  useCurrentQuery,
  useCurrentScope,
} from './libraryView';

interface LibraryExportSheetProps extends SheetVisibilityProps {
  selectedIds?: string[];
}

/** Offers the selection, the current view and the whole library as export scopes. */
export function LibraryExportSheet({
  selectedIds,
  ...visibilityProps
}: LibraryExportSheetProps): ReactElement {
  const db = useLibraryDatabase();
  const query = useCurrentQuery();
  const { name, collection } = useCurrentScope();
  const isFiltered = query.search !== '' || isTagFilterActive(query.tagFilter);

  const scopes = [
    {
      label: 'All prompts',
      getPromptIds: () => listPromptIds(db, DEFAULT_LIBRARY_QUERY),
    },
  ];
  if (collection !== 'all' || isFiltered) {
    scopes.unshift({
      label: isFiltered ? `Current results in ${name}` : name,
      getPromptIds: () => listPromptIds(db, query),
    });
  }
  if (selectedIds) {
    scopes.unshift({
      label: `${formatNumber(selectedIds.length)} selected`,
      getPromptIds: async () => selectedIds,
    });
  }
  return <ExportSheet {...visibilityProps} scopes={scopes} />;
}
