import { MEGABYTE } from '@aulario/contract';
import { unzipSync } from 'fflate';
import { Refusal } from '../refusal';
import { askThread } from './askThread';

interface Worksheet {
  name: string;
  /** As CSV. */
  text: string;
}

// Reading takes about six times this much memory.
const MAX_UNPACKED_MEGABYTES = 32;

export function isWorkbook(content: Buffer): boolean {
  return content.subarray(0, 4).toString('latin1') === 'PK\x03\x04';
}

/** Reads only the archive's directory. No entry is ever unpacked beyond the size listed there. */
function refuseIfTooLarge(content: Buffer): void {
  let bytes = 0;
  unzipSync(content, {
    filter: ({ originalSize }) => {
      bytes += originalSize;
      return false;
    },
  });
  if (bytes > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
    throw new Refusal({
      code: 'workbook_too_large',
      megabytes: MAX_UNPACKED_MEGABYTES,
    });
  }
}

/** The sheets that hold anything. The parser never yields, so it gets a thread of its own. */
export async function readWorkbook(content: Buffer): Promise<Worksheet[]> {
  try {
    refuseIfTooLarge(content);
    const sheets = await askThread<Worksheet[]>('excelWorker.ts', content);
    return sheets.filter(({ text }) => text !== '');
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal({ code: 'damaged_workbook' });
  }
}
