/// <reference path="./fontkit.d.ts" />
import { create } from 'fontkit';
import { fontFiles } from '../brand';

/** Every PDF shares these, since parsing them takes several times as long as drawing one. */
export const parsedFonts = fontFiles.map(({ name, content }) => {
  const font = create(content);
  // A glyph keeps the letter for which it was first asked. One first met as a part of another,
  // like the "a" of "á", would have none, and could not be searched or copied in later PDFs.
  font.characterSet.forEach(codePoint => font.glyphForCodePoint(codePoint));
  return { name, font };
});
