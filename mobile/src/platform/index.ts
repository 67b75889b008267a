export type * from './map';
export * from './photoEncoding';
export * from './PlatformContext';
export type * from './types';
