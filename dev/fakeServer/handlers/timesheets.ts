import type { Handler } from '../handler';

export const timesheetHandlers: Handler[] = [];
