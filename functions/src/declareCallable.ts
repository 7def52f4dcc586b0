import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type * as z from 'zod';
import { CallableError } from './callableError';
import { getClientIp } from './clientIp';
import { getUserRef } from './documentRefs';
import { describeError } from './logger';
import { parseRequest } from './parseRequest';
import { requireUser } from './requireDocuments';
import type { ServerContext } from './serverContext';

type PublicHandler<Request, Response> = (
  context: ServerContext,
  request: Request,
  clientIp: string,
) => Promise<Response>;

type SignedInHandler<Request, Response> = (
  context: ServerContext,
  userId: string,
  request: Request,
) => Promise<Response>;

export type DeclaredCallable<Response> = CallableFunction<unknown, Promise<Response>>;

function declareCallable<Response>(
  context: ServerContext,
  options: CallableOptions,
  handleRequest: (request: CallableRequest<unknown>) => Promise<Response>,
): DeclaredCallable<Response> {
  return onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // The framework would log the whole error, whose message can quote user text.
      context.logger.error('callable_failed', describeError(error));
      throw new CallableError(
        'server_error',
        'unexpected error; see the callable_failed log entry',
      );
    }
  });
}

export function declarePublicCallable<Request, Response>(
  context: ServerContext,
  schema: z.ZodType<Request>,
  handler: PublicHandler<Request, Response>,
  options: CallableOptions = {},
): DeclaredCallable<Response> {
  return declareCallable(context, options, ({ data, rawRequest }) =>
    handler(context, parseRequest(schema, data), getClientIp(rawRequest)),
  );
}

/** The handler runs only for a verified uid whose `users/{uid}` document exists. */
export function declareSignedInCallable<Request, Response>(
  context: ServerContext,
  schema: z.ZodType<Request>,
  handler: SignedInHandler<Request, Response>,
  options: CallableOptions = {},
): DeclaredCallable<Response> {
  return declareCallable(context, options, async ({ data, auth }) => {
    if (!auth) throw new CallableError('signed_out', 'request has no valid ID token');
    const request = parseRequest(schema, data);
    requireUser(await getUserRef(context.firestore, auth.uid).get());
    return handler(context, auth.uid, request);
  });
}
