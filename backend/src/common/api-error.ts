import { API_ERRORS, type ApiErrorBody, type ApiErrorCode } from '@wantaem/domain';

export class ApiError extends Error {
  readonly body: ApiErrorBody;

  constructor(
    code: ApiErrorCode,
    options: Partial<Pick<ApiErrorBody, 'message' | 'details'>> & ErrorOptions = {},
  ) {
    const [statusCode, defaultMessage] = API_ERRORS[code];
    const { message = defaultMessage, details, cause } = options;
    super(message, { cause });
    this.body = { statusCode, code, message, details };
  }
}

export function createNotFoundError(entityName: string): ApiError {
  return new ApiError('NOT_FOUND', { message: `${entityName} not found` });
}

/** Returns the first row of a query's result, or throws 404. */
export function requireRow<Row>([row]: readonly Row[], entityName: string): Row {
  if (row === undefined) throw createNotFoundError(entityName);
  return row;
}
