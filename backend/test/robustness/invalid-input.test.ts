import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { listMutations, replaceValue } from './support/mutations.ts';
import { sendRequest, useSampleRequests } from './support/requests.ts';
import { createResponseCheck } from './support/responses.ts';
import { selectRoutes } from './support/routes.ts';

const { listFactories } = useSampleRequests();

const routes = selectRoutes(
  ({ bodySchema, parameters }) =>
    bodySchema || parameters.some((parameter) => parameter.in !== 'header'),
);

// Reads come last, so that they also meet the unusual values that the writes stored.
test.each(
  routes.toSorted(
    ([, left], [, right]) => Number(left.method === 'GET') - Number(right.method === 'GET'),
  ),
)('%s returns 400 for each invalid value, and no 5xx for an unusual one', async (_name, route) => {
  const checkResponse = createResponseCheck(route);
  for (const createRequest of listFactories(route)) {
    let request = await createRequest();
    for (const { path, value, isInvalid } of listMutations(route, request)) {
      const description = `${path.join('.')}=${inspect(value, { maxStringLength: 40 })}`;
      const response = await sendRequest(route, replaceValue(request, path, value));
      checkResponse(response, description);
      if (isInvalid) {
        expect
          .soft([response.status, response.body.details?.fields?.[0].path], description)
          .toEqual([400, expect.stringContaining(path.slice(1).join('.'))]);
      }
      const isConsumed = response.status < 300 && ['POST', 'DELETE'].includes(route.method);
      if (isConsumed) request = await createRequest();
    }
  }
});
