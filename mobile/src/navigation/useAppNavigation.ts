import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from './types';

/** The root stack's navigation object, including `replace`, `push` and `popTo`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
