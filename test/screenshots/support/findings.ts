import type { Page } from 'playwright-core';
import { measureTexts } from './page-scripts.ts';

export interface Finding {
  severity: 'error' | 'warning';
  message: string;
}

const RAW_VALUE_PATTERNS = {
  'translation key': /(^|\s)[a-z]+(\.[a-zA-Z_]{2,})+($|\s)/,
  placeholder: /\{\{|\b(undefined|null|NaN|Invalid Date)\b|\[object /,
  id: /[\da-f]{8}-[\da-f]{4}-/,
  'enum value': /[a-z]_[a-z]/i,
};

/** An ellipsis in a name or an address is a warning; in one of the app's own strings, an error. */
export async function findTextDefects(page: Page, translations: Map<string, string>) {
  const appStrings = new Set(translations.values());
  const findings: Finding[] = [];
  for (const { text, defect } of await page.evaluate(measureTexts)) {
    if (defect) {
      const severity = defect === 'truncated' && !appStrings.has(text) ? 'warning' : 'error';
      findings.push({ severity, message: `${defect}: ${text}` });
    }
    for (const [kind, pattern] of Object.entries(RAW_VALUE_PATTERNS)) {
      if (pattern.test(text)) findings.push({ severity: 'error', message: `raw ${kind}: ${text}` });
    }
  }
  return findings;
}
