import { expect, test } from 'vitest';
import { loadConfig } from '../../src/index.ts';
import { TEST_ENVIRONMENT } from '../support/test-server.ts';

const environment = { ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://127.0.0.1/wantaem' };

test('names every missing or invalid setting without printing its value', () => {
  const loadInvalidConfig = () =>
    loadConfig({ ...environment, BANK_NAME: undefined, JWT_SECRET: 'short-secret' });
  expect(loadInvalidConfig).toThrow(/JWT_SECRET.*BANK_NAME: A value is required/);
  expect(loadInvalidConfig).not.toThrow(/short-secret/);
});

test('treats an empty optional setting as absent', () => {
  const config = loadConfig({ ...environment, REDIS_URL: '', PORT: '' });
  expect([config.REDIS_URL, config.PORT]).toEqual([undefined, 3000]);
});

test('parses lists regardless of spaces and case', () => {
  expect(loadConfig({ ...environment, SMS_COUNTRIES: 'vu, NZ' }).SMS_COUNTRIES).toEqual([
    'VU',
    'NZ',
  ]);
});

test.each([
  ['true', 1],
  ['false', 0],
  ['2', 2],
])('parses TRUST_PROXY=%s as %i', (text, expected) => {
  expect(loadConfig({ ...environment, TRUST_PROXY: text }).TRUST_PROXY).toBe(expected);
});
