// The navigators are omitted: they import the screens, which import this module.
export * from './navigationRef';
export type * from './types';
export * from './useAppNavigation';
