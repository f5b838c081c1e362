import type { Handler } from '../handler';

export const personnelHandlers: Handler[] = [];
