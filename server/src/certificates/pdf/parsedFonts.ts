/// <reference path="./fontkit.d.ts" />
import type { create } from 'fontkit';
import { fontFiles } from '../brand';

type Fonts = { name: string; font: ReturnType<typeof create> }[];

async function parseFonts(): Promise<Fonts> {
  const fontkit = await import('fontkit');
  return fontFiles.map(({ name, content }) => {
    const font = fontkit.create(content);
    // A glyph keeps the letter for which it was first asked. One first met as a part of another,
    // like the "a" of "á", would have none, and could not be searched or copied in later PDFs.
    font.characterSet.forEach(codePoint => font.glyphForCodePoint(codePoint));
    return { name, font };
  });
}

let parsed: Promise<Fonts> | undefined;

/** Every PDF shares these, since parsing them takes several times as long as drawing one. */
export const parsedFonts = (): Promise<Fonts> => (parsed ??= parseFonts());
