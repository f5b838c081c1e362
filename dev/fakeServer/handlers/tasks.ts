import type { Handler } from '../handler';

export const taskHandlers: Handler[] = [];
