import type { FileToSend, ReceivedFile } from '../platform/http/files';
import { cleanImage, imageFormatOf } from '../platform/images';
import { Refusal } from '../platform/refusal';

const PDF_HEADER = /^%PDF-[12]\.\d/;
// Readers look for it this near the end, so a file that was cut short has none.
const PDF_TRAILER = /startxref\s+\d+\s+%%EOF/;
const TRAILER_REACH = 1024;

const MAX_NAME_LENGTH = 80;

/** The extension follows the bytes, since it decides which app opens the file. */
function nameAs(name: string, extension: string): string {
  const stem = name
    .replace(/\.\w{1,5}$/, '')
    .replace(/\p{C}/gu, '')
    .trim();
  return `${[...stem].slice(0, MAX_NAME_LENGTH).join('') || extension}.${extension}`;
}

/** A whole PDF as it came, or a photo cleaned like any other. `field` is where a refusal shows. */
export async function cleanAttachment(
  { name, content }: ReceivedFile,
  field: string,
): Promise<FileToSend> {
  const imageFormat = imageFormatOf(content);
  if (imageFormat) {
    return {
      ...(await cleanImage(content, field)),
      name: nameAs(name, imageFormat),
    };
  }
  if (!PDF_HEADER.test(content.toString('latin1', 0, 8))) {
    throw new Refusal({ code: 'not_an_attachment', field });
  }
  if (!PDF_TRAILER.test(content.subarray(-TRAILER_REACH).toString('latin1'))) {
    throw new Refusal({ code: 'damaged_pdf', field });
  }
  return { content, mimeType: 'application/pdf', name: nameAs(name, 'pdf') };
}
