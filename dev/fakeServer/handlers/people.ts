import type { Handler } from '../handler';

export const peopleHandlers: Handler[] = [];
