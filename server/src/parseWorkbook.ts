import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

// The two files are in the same directory in src/ and in dist/.
const WORKER_URL = new URL('./workbookWorker.js', import.meta.url);

interface ParsedSheet {
  sheet: string;
  data: unknown[][];
}

/** read-excel-file parses a sheet without yielding to the event loop, so it runs in a thread. */
export async function parseWorkbook(content: Buffer): Promise<ParsedSheet[]> {
  const worker = new Worker(WORKER_URL, { workerData: content, execArgv: [] });
  const [sheets] = (await once(worker, 'message')) as [ParsedSheet[]];
  return sheets;
}
