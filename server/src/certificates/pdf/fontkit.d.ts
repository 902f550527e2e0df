// What is used of fontkit, which ships no types, and of pdfkit's support for it, which its types lack.
declare module 'fontkit' {
  export function create(content: Buffer): PDFKit.ParsedFont;
}

declare namespace PDFKit {
  interface ParsedFont {
    characterSet: number[];
    glyphForCodePoint(codePoint: number): unknown;
  }

  namespace Mixins {
    interface PDFFont {
      registerFont(name: string, font: ParsedFont): this;
    }
  }
}
