import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

// The two files are in the same directory in src/ and in dist/.
const WORKER_URL = new URL('./workbookWorker.js', import.meta.url);

// A thread can need 200 MB for the largest workbook.
const limitThreads = pLimit(1);

interface ParsedSheet {
  sheet: string;
  data: unknown[][];
}

async function runWorker(content: Buffer): Promise<ParsedSheet[]> {
  const worker = new Worker(WORKER_URL, { workerData: content, execArgv: [] });
  const [sheets] = (await once(worker, 'message')) as [ParsedSheet[]];
  return sheets;
}

/** read-excel-file parses a sheet without yielding to the event loop, so it runs in a thread. */
export function parseWorkbook(content: Buffer): Promise<ParsedSheet[]> {
  return limitThreads(runWorker, content);
}
