import { defineRoute } from '../../http/route';
import { profileInputSchema, userSchema } from './schemas';
import { getProfile, updateProfile } from './service';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    summary: 'Reads the signed-in user',
    response: userSchema,
    handle: getProfile,
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: 'Changes the display name',
    body: profileInputSchema,
    response: userSchema,
    handle: (context, { body }) => updateProfile(context, body),
  }),
];
