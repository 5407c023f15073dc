import { createContext } from 'react';

/** The enclosing sheet, or null outside one. */
export const SheetContext = createContext<{
  onClose(): void;
  isModal: boolean;
} | null>(null);
