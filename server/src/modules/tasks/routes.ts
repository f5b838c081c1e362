import { defineRoute } from '../../http/route';
import { createListSchema } from '../../http/schemas';
import { taskSchema } from './schemas';
import { listTasks } from './service';

export const taskRoutes = [
  defineRoute({
    method: 'get',
    path: '/tasks',
    operationId: 'listTasks',
    summary: "Lists the user's open tasks in all their projects, the most urgent first",
    response: createListSchema(taskSchema),
    handle: async (context) => ({ items: await listTasks(context) }),
  }),
];
