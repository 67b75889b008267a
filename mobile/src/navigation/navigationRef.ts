import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** For navigation from outside a screen, such as a notification tap. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
