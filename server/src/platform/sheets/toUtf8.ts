import { isUtf8 } from 'node:buffer';
import { Refusal } from '../refusal';

// Bytes that Windows-1252 has for signs, where another encoding has a letter: in the middle
// of a word, as old Macs and DOS write `ó`, or after the first byte of a letter in UTF-8.
const OTHER_ENCODING = /[a-z][\x80-\xbf][a-z]|[\xc2\xc3][\x80-\xbf]/;

function encodingOf(content: Buffer): string | undefined {
  if (content[0] === 0xff && content[1] === 0xfe) {
    return 'utf-16le';
  }
  return OTHER_ENCODING.test(content.toString('latin1'))
    ? undefined
    : 'windows-1252';
}

function transcode(content: Buffer): Buffer | undefined {
  const encoding = encodingOf(content);
  // Unless it streams, Node 20 reads Windows-1252 as Latin-1, which lacks `€` and `–`.
  return encoding
    ? Buffer.from(new TextDecoder(encoding).decode(content, { stream: true }))
    : undefined;
}

/** Also reads what Excel saves as plain "CSV" and as "Unicode text". */
export function toUtf8(content: Buffer): Buffer {
  const text = isUtf8(content) ? content : transcode(content);
  if (!text || text.includes(0)) {
    throw new Refusal({ code: 'not_utf8' });
  }
  return text;
}
