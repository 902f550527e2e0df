import { UNAVAILABLE } from '../http/errors';
import type { FileToSend } from '../http/files';
import { Refusal } from '../refusal';
import { askThread } from './askThread';
import { writeSheet, type Sheet } from './writeSheet';

const MAX_ROWS_IN_PLACE = 500;

let isWriting = false;

/**
 * The writer never yields, so beyond a few rows it gets a thread of its own. A process has one
 * such thread, to bound its memory, and no queue, in which each request would hold a connection.
 */
export async function writeLongSheet(sheet: Sheet): Promise<FileToSend> {
  if (sheet.rows.length <= MAX_ROWS_IN_PLACE) {
    return writeSheet(sheet);
  }
  if (isWriting) {
    throw new Refusal(UNAVAILABLE);
  }
  isWriting = true;
  try {
    const file = await askThread<FileToSend>('writingWorker.ts', sheet);
    // A Buffer crosses threads as plain bytes.
    return { ...file, content: Buffer.from(file.content) };
  } finally {
    isWriting = false;
  }
}
