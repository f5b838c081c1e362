import { defineHandler } from '../handler';

// The app never reads a document's bytes, so these have none.
export const documentHandlers = [
  defineHandler('get', '/periods/{periodId}/statements/{orgId}/document', () => undefined),
  defineHandler('get', '/periods/{periodId}/statements/{orgId}/audit-archive', () => undefined),
  defineHandler('get', '/periods/{periodId}/report/document', () => undefined),
  defineHandler('get', '/projects/{projectId}/time-declarations/{userId}/{year}', () => undefined),
];
