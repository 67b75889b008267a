import type { Language } from '@wantaem/domain';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

function flattenStrings(key: string, value: object | string): [string, string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenStrings(`${key}.${name}`, child));
}

/** Returns the app's strings by their full key, such as `common.menu.open`. */
export function loadTranslations(language: Language) {
  const directory = new URL(`../../../mobile/src/i18n/locales/${language}/`, import.meta.url);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return new Map(
    fileNames.flatMap((fileName) => {
      const section = JSON.parse(readFileSync(new URL(fileName, directory), 'utf8'));
      return flattenStrings(basename(fileName, '.json'), section);
    }),
  );
}

/** Matches a name whose first part is `template`, with any value in its placeholders. */
export function createNamePattern(template: string) {
  const source = template
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(/\{\{\w+\}\}/g, '.+')
    .replace(/\s/g, '\\s');
  return new RegExp(`^${source}($|[,，]|\\s·)`);
}
