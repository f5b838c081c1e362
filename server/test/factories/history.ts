import type { HistoryPage, HistoryQuery } from '../../src/modules/history/schemas';
import type { TestUser } from './accounts';

/** Sends the request without asserting its status. */
export function sendHistoryRequest(viewer: TestUser, query: HistoryQuery) {
  return viewer.client.get('/history').query(query);
}

export async function getHistory(viewer: TestUser, query: HistoryQuery): Promise<HistoryPage> {
  const response = await sendHistoryRequest(viewer, query).expect(200);
  return response.body as HistoryPage;
}
