import { defineHandler } from '../handler';

// Deriving tasks is the real server's logic. A test that needs some calls setResponse.
export const taskHandlers = [defineHandler('get', '/tasks', () => ({ items: [] }))];
