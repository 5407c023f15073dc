import { createRequiredContext } from '../../../context/createRequiredContext';
import type { CategoryNode } from '../../../core/categoryTree';
import type { LibraryScope } from '../../../core/libraryQuery';
import type { Tag } from '../../../core/records';

/** What a row asks of the drawer. Rows unmount off screen, so the drawer owns the sheets. */
interface DrawerNavigation {
  openView(scope: LibraryScope, tagIds?: string[]): void;
  showMoveSheet(category: CategoryNode): void;
  showColorSheet(tag: Tag): void;
}

export const [DrawerNavigationContext, useDrawerNavigation] =
  createRequiredContext<DrawerNavigation>('DrawerNavigationContext');
