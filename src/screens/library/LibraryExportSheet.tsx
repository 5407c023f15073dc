import type { ReactElement } from 'react';
import type { SheetVisibilityProps } from '../../components/Sheet';
import { formatNumber } from '../../core/formatCount';
import { listPromptIds } from '../../db/promptList';
import { ExportSheet, type ExportScope } from '../transfer/ExportSheet';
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
  const query = useCurrentQuery();
  const { name, collection } = useCurrentScope();
  const isFiltered = query.search !== '' || isTagFilterActive(query.tagFilter);

  const scopes: ExportScope[] = [];
  if (selectedIds) {
    scopes.push({
      label: `${formatNumber(selectedIds.length)} selected`,
      getPromptIds: async () => selectedIds,
    });
  }
  if (collection !== 'all' || isFiltered) {
    scopes.push({
      label: isFiltered ? 'Current results' : name,
      getPromptIds: db => listPromptIds(db, query),
    });
  }
  return <ExportSheet {...visibilityProps} narrowerScopes={scopes} />;
}
