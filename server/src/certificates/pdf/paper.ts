import { colors, fonts } from '../brand';

export type Pdf = PDFKit.PDFDocument;

/** Letter paper, in points. The bottom margin holds the code and its QR. */
export const PAPER = {
  size: 'LETTER',
  margins: { top: 56, left: 60, right: 60, bottom: 136 },
};
export const LEFT = PAPER.margins.left;
export const WIDTH = 612 - LEFT - PAPER.margins.right;

const STYLES = {
  title: [fonts.bold, 26, colors.primary],
  holder: [fonts.bold, 20, colors.strong],
  institution: [fonts.bold, 15, colors.primary],
  heading: [fonts.bold, 11.5, colors.primary],
  code: [fonts.bold, 14, colors.strong],
  prose: [fonts.regular, 12, colors.body],
  column: [fonts.semibold, 9, colors.muted],
  cell: [fonts.regular, 10, colors.strong],
  small: [fonts.regular, 9.5, colors.muted],
} as const;
export type Style = keyof typeof STYLES;

export function styled(pdf: Pdf, style: Style): Pdf {
  const [font, size, color] = STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

export function drawRule(
  pdf: Pdf,
  y: number,
  color: string = colors.cardBorder,
): void {
  pdf
    .moveTo(LEFT, y)
    .lineTo(LEFT + WIDTH, y)
    .lineWidth(0.75)
    .stroke(color);
}
