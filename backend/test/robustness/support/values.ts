import fc from 'fast-check';

const SEED = 678;

function generateValues(arbitrary: fc.Arbitrary<unknown>, valueCount: number) {
  return fc.sample(arbitrary, { seed: SEED, numRuns: valueCount });
}

const VALUE_BY_TYPE = {
  string: 'text',
  number: 0.5,
  boolean: true,
  array: [[]],
  object: { toString: null },
  null: null,
};

export const ARBITRARY_JSON_VALUES = [
  ...Object.values(VALUE_BY_TYPE),
  ...generateValues(fc.jsonValue(), 30),
];

export const UNUSUAL_TEXTS = [
  ' ',
  'a\0b',
  'a\ud800',
  '\\\'"%_$1{{<b>\u202e\r\n🥥\\',
  '__proto__',
  '9'.repeat(20),
  '-1,1',
  ...generateValues(fc.string({ unit: 'binary', minLength: 5 }), 1),
];

const UNUSUAL_TEXTS_BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000'],
  date: ['0000-01-01', '2999-12-31', '2027-02-30'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00+14:00',
    '2999-12-31T23:59:59-12:00',
    '2027-01-01T00:00:00+23:59',
    `2027-01-01T00:00:00.${'9'.repeat(300)}Z`,
  ],
};

export function listAlternatives(schema) {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

function listOutOfRangeValues({
  minimum,
  maximum,
  exclusiveMinimum,
  minLength,
  maxLength,
  minItems,
  ...schema
}) {
  return [
    minimum === undefined ? [] : [minimum - 1],
    maximum === undefined ? [] : [maximum + 1],
    exclusiveMinimum ?? [],
    minLength ? [''] : [],
    maxLength ? ['A'.repeat(maxLength + 1)] : [],
    minItems ? [[]] : [],
    schema.enum || schema.format ? ['unknown'] : [],
  ].flat();
}

/** Values that `schema` documents as invalid. A parameter is always text, so it has no wrong type. */
export function listInvalidValues(schema, { isParameter = false } = {}) {
  const alternatives = listAlternatives(schema);
  const wrongTypeValues = Object.entries(VALUE_BY_TYPE)
    .filter(
      ([type]) =>
        !isParameter &&
        !alternatives.some((alternative) => [alternative.type].flat().includes(type)),
    )
    .map(([, value]) => value);
  return [...wrongTypeValues, ...alternatives.flatMap(listOutOfRangeValues)];
}

/** Values that may pass validation, and that a parser, a computation or PostgreSQL may not expect. */
export function listUnusualValues(schema) {
  return listAlternatives(schema).flatMap(
    ({ type, format, minimum = -1e308, maximum = 1e308, ...rest }) => {
      if (rest.enum) return [];
      const valuesByType = {
        string: UNUSUAL_TEXTS_BY_FORMAT[format] ?? UNUSUAL_TEXTS,
        integer: [minimum, maximum],
        number: [minimum, maximum, Number.MIN_VALUE],
        null: [null],
      };
      return [type].flat().flatMap((typeName) => valuesByType[typeName] ?? []);
    },
  );
}
