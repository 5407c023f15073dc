import { create } from 'zustand';

/** The distance from the window's left edge to the editor's column, as last measured. */
export const useColumnOffset = create<number>(() => 0);
