import { API_ERRORS, INPUT_ERRORS } from '@wantaem/domain';
import { i18n } from '../../src/i18n';
import { createFormatter } from '../../src/i18n/formatter';
import { getPolicyFigures } from '../../src/screens/Legal/policyFigures';

function flattenStrings(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getStrings(language) {
  return new Map(flattenStrings(i18n.getResourceBundle(language, 'translation')));
}

function getPlaceholders(text) {
  return [...new Set([...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name))].sort();
}

const englishStrings = getStrings('en');

describe.each(['bi', 'fr', 'zh'])('%s', (language) => {
  const strings = getStrings(language);

  it('translates every English key', () => {
    const missingKeys = [...englishStrings.keys()]
      .filter((key) => !(language === 'zh' && key.endsWith('_one')))
      .filter((key) => !strings.get(key));
    expect(missingKeys).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect([...strings.keys()].filter((key) => !englishStrings.has(key))).toEqual([]);
  });

  it('uses the same placeholders as English', () => {
    const mismatches = [...strings].filter(
      ([key, text]) =>
        String(getPlaceholders(text)) !== String(getPlaceholders(englishStrings.get(key) ?? text)),
    );
    expect(mismatches).toEqual([]);
  });
});

it('has no Tok Pisin forms in Bislama', () => {
  const tokPisinPattern =
    /\b(bilong|\w+pela|wantaim|pinis|tasol|kaikai|liklik|tenkyu|rausim|painim)\b/i;
  expect([...getStrings('bi')].filter(([, text]) => tokPisinPattern.test(text))).toEqual([]);
});

it('uses no-break spaces and the typographic apostrophe in French', () => {
  const typographyErrorPattern = /[^\u00a0][?!:;%»]|«[^\u00a0]|'/;
  expect([...getStrings('fr')].filter(([, text]) => typographyErrorPattern.test(text))).toEqual([]);
});

it('has a message for every API and input error code', () => {
  const keys = [
    ...Object.keys(API_ERRORS).map((code) => `errors.api.${code}`),
    ...Object.keys(INPUT_ERRORS).map((code) => `errors.input.${code}`),
  ];
  expect(keys.filter((key) => !englishStrings.has(key))).toEqual([]);
});

it('has a policy figure for every placeholder of the legal documents', () => {
  const legalText = JSON.stringify(i18n.getResource('en', 'translation', 'legal'));
  expect(getPlaceholders(legalText)).toEqual(
    Object.keys(getPolicyFigures(createFormatter('en'))).sort(),
  );
});

it('falls back to English for a missing or empty translation', () => {
  const instance = i18n.cloneInstance({ forkResourceStore: true, lng: 'bi' });
  instance.addResourceBundle('en', 'sample', { missing: 'Missing', empty: 'Empty', name: 'Name' });
  instance.addResourceBundle('bi', 'sample', { empty: '', name: 'Nem' });

  expect(['missing', 'empty', 'name'].map((key) => instance.t(`sample:${key}`))).toEqual([
    'Missing',
    'Empty',
    'Nem',
  ]);
});
