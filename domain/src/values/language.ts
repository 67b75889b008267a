export const LANGUAGES = ['en', 'bi', 'fr', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];
