import { definePublicRoute, defineRoute } from '../../http/route';
import { codeRequestSchema, sessionSchema, verificationSchema } from './schemas';
import { revokeAccessToken, sendSignInCode, verifySignInCode } from './service';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/session',
    operationId: 'sendSignInCode',
    summary: 'Emails a one-time sign-in code',
    body: codeRequestSchema,
    handle: (dependencies, { body, ipAddress }) =>
      sendSignInCode(dependencies, body.email, ipAddress),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchanges the code for an access token, and creates the user the first time',
    body: verificationSchema,
    response: sessionSchema,
    handle: (dependencies, { body }) => verifySignInCode(dependencies, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'revokeAccessToken',
    summary: 'Signs out',
    handle: revokeAccessToken,
  }),
];
