export type * from './map';
export * from './PlatformContext';
export type * from './types';
