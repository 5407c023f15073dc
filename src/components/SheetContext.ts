import { createContext } from 'react';

/** The enclosing sheet, or null outside one. */
export const SheetContext = createContext<{
  onClose(): void;
  isModal: boolean;
  /** Whether SheetContent displays the toast above its footer. */
  hasInlineToast: boolean;
} | null>(null);
