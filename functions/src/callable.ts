import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import {
  callableInputSchemas,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@/domain/callables';
import { AppError, type ErrorReason } from '@/domain/errors';

import { createServerContext, type ServerContext, type UserContext } from './context';

/** Implements one callable. `input` is validated; an expected refusal is thrown as `AppError`. */
export type Handler<Name extends CallableName, Context = UserContext> = (
  input: CallableInput<Name>,
  context: Context,
) => Promise<CallableOutput<Name>>;

/** Every other reason is sent as `failed-precondition`. */
const ERROR_CODE_BY_REASON: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  server_error: 'internal',
  invalid_input: 'invalid-argument',
  signed_out: 'unauthenticated',
  not_member: 'permission-denied',
  not_coordinator: 'permission-denied',
  rate_limited: 'resource-exhausted',
  too_many_sign_in_codes: 'resource-exhausted',
  too_many_wrong_codes: 'resource-exhausted',
};

/** Converts `error` for the client. An unexpected error is logged and its content is withheld. */
function toHttpsError(name: CallableName, error: unknown): HttpsError {
  if (!(error instanceof AppError)) logger.error(`Callable ${name} failed`, error);
  const { reason, message } = error instanceof AppError ? error : new AppError('server_error');
  return new HttpsError(ERROR_CODE_BY_REASON[reason] ?? 'failed-precondition', message, { reason });
}

function defineCallable<Name extends CallableName, Context>(
  name: Name,
  handler: Handler<Name, Context>,
  options: CallableOptions,
  createContext: (request: CallableRequest<unknown>) => Context,
) {
  return onCall<unknown>(options, async (request) => {
    try {
      const context = createContext(request);
      const input = callableInputSchemas[name].safeParse(request.data);
      if (!input.success) throw new AppError('invalid_input');
      return await handler(input.data as CallableInput<Name>, context);
    } catch (error) {
      throw toHttpsError(name, error);
    }
  });
}

/** Defines a callable that needs no sign-in. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, ServerContext>,
  options: CallableOptions = {},
) {
  return defineCallable(name, handler, options, createServerContext);
}

/** Defines a callable that refuses a signed-out caller. */
export function defineUserCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions = {},
) {
  return defineCallable(name, handler, options, ({ auth }) => {
    if (!auth) throw new AppError('signed_out');
    return { ...createServerContext(), userId: auth.uid };
  });
}
