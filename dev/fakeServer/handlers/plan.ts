import type { Handler } from '../handler';

export const planHandlers: Handler[] = [];
