export type { Formatter } from './formatter';
export * from './i18n';
export * from './useErrorMessage';
export * from './useFormat';
