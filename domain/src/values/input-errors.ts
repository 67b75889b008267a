/** Schemas report these codes as issue messages. The API adds the text; the app translates. */
export const INPUT_ERRORS = {
  REQUIRED: 'A value is required',
  TOO_LONG: 'The text exceeds the maximum length',
  INVALID_CHARACTERS: 'The text contains a NUL character or an unpaired surrogate',
  INVALID_EMAIL: 'Expected an email address',
  INVALID_PHONE: 'Expected a valid phone number; the default country code is +678',
  INVALID_CODE: 'Expected 6 digits',
  PASSWORD_LENGTH: 'Expected 8 to 128 characters',
  NOT_A_NUMBER: 'Expected a number',
  AMOUNT_NOT_WHOLE: 'Expected a whole number of vatu',
  TOP_UP_RANGE: 'Expected an amount from 100 to 200000',
  WEIGHT_RANGE: 'Expected a weight above 0 and at most 20 kg',
} as const;

export type InputErrorCode = keyof typeof INPUT_ERRORS;

export type ParseResult<Value> = { value: Value } | { error: InputErrorCode };

export function isInputErrorCode(message: string): message is InputErrorCode {
  return Object.hasOwn(INPUT_ERRORS, message);
}
