import { createContext } from 'react';
import { create } from 'zustand';

export const IsInSheetContext = createContext(false);

export const useOpenSheetCount = create<number>(() => 0);
