// The entry point of parseWorkbook's thread. It is JavaScript, because a worker thread has no
// TypeScript loader when the server runs from its source.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

parentPort?.postMessage(await readExcelFile(Buffer.from(workerData)));
