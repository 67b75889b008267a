import { useMemo } from 'react';
import { usePreferencesStore } from '../stores/preferencesStore';
import { createFormatter, type Formatter } from './formatter';

export function useFormat(): Formatter {
  const language = usePreferencesStore((state) => state.language);
  return useMemo(() => createFormatter(language), [language]);
}
