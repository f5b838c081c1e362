import { z } from 'zod';
import { executeStatement } from '../../database/query';
import { definePublicRoute } from '../../http/route';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answers 200 when the database answers',
    response: z.object({ status: z.literal('ok') }),
    async handle({ pool }) {
      await executeStatement(pool, 'SELECT 1');
      return { status: 'ok' as const };
    },
  }),
];
