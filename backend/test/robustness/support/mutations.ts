import type { SampleRequest } from '../samples/sample-types.ts';
import { listParameters, type Route } from './routes.ts';
import { listAlternatives, listInvalidValues, listUnusualValues } from './values.ts';

type Path = (string | number)[];

/** Valid contents of the optional lists, so that a change inside one is its only fault. */
const OPTIONAL_LISTS = {
  openingHours: [{ day: 1, opens: '08:00', closes: '17:00' }],
  optionGroups: [{ name: 'Size', required: true, max: 1, options: [{ name: 'S', price: 0 }] }],
  options: [{ group: 'Size', name: 'S' }],
};

/** Lists the value at `path` and every field below it, following the variant that `sample` uses. */
function listFields(schema, sample: unknown, path: Path, isRequired = false) {
  const {
    properties = {},
    required = [],
    items,
  } = listAlternatives(schema).find((alternative) =>
    Object.entries(alternative.properties ?? {}).every(
      ([name, property]) => property.enum?.length !== 1 || property.enum[0] === sample?.[name],
    ),
  );
  return [
    { schema, path, isRequired },
    ...(items ? listFields(items, sample?.[0], [...path, 0]) : []),
    ...Object.entries(properties).flatMap(([name, property]) =>
      listFields(property, sample?.[name], [...path, name], required.includes(name)),
    ),
  ];
}

/** Lists changes to one field or parameter each. An `isInvalid` one contradicts the document. */
export function listMutations(route: Route, { body }: SampleRequest) {
  const fields = [
    ...(route.bodySchema ? listFields(route.bodySchema, body, ['body']) : []),
    ...listParameters(route, 'path').map(({ schema }) => ({ schema, path: ['id'] })),
    ...listParameters(route, 'query').map(({ schema, name, required }) => ({
      schema,
      path: ['query', name],
      isRequired: required,
    })),
  ];
  return fields.flatMap(({ schema, path, isRequired }) => {
    const invalidValues = listInvalidValues(schema, { isParameter: path[0] !== 'body' });
    if (isRequired) invalidValues.push(undefined);
    if (path[0] === 'query') invalidValues.push(['1', '2']);
    return [
      ...invalidValues.map((value) => ({ path, value, isInvalid: true })),
      ...listUnusualValues(schema).map((value) => ({ path, value, isInvalid: false })),
    ];
  });
}

export function replaceValue(target: unknown, [key, ...restPath]: Path, value: unknown) {
  if (key === undefined) return value;
  const copy = Object.assign(typeof key === 'number' ? [] : {}, target);
  return Object.assign(copy, {
    [key]: replaceValue(copy[key] ?? OPTIONAL_LISTS[key], restPath, value),
  });
}
