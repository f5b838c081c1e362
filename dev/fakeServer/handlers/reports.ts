import type { Handler } from '../handler';

export const reportHandlers: Handler[] = [];
