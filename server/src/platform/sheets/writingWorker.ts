import { parentPort, workerData } from 'node:worker_threads';
import { writeSheet, type Sheet } from './writeSheet';

// The thread that writeLongSheet starts.
void writeSheet(workerData as Sheet).then(file =>
  parentPort?.postMessage(file),
);
