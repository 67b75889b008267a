import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { ParseResult } from './input-errors.ts';

/** Returns the number in E.164. A number without a country code is taken to be in Vanuatu. */
export function parsePhone(text: string): ParseResult<string> {
  const phoneText = text.normalize('NFKC').trim();
  if (phoneText === '') return { error: 'REQUIRED' };
  const phone = parsePhoneNumberFromString(phoneText, 'VU');
  return phone?.isValid() ? { value: phone.number } : { error: 'INVALID_PHONE' };
}

export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberFromString(e164Phone)?.formatInternational() ?? e164Phone;
}
