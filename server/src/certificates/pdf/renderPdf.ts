import { buffer } from 'node:stream/consumers';
import { colors, mark } from '../brand';
import type { Statement } from '../statement';
import { wording } from '../wording';
import { drawFooters, type Seal } from './drawFooters';
import { drawTable } from './drawTable';
import {
  drawRule,
  LEFT,
  PAPER,
  styled,
  WIDTH,
  type Pdf,
  type Style,
} from './paper';
import { parsedFonts } from './parsedFonts';

const MARK_SIDE = 40;
/** The totals, notes and closing line stay on one page. */
const ENDING_HEIGHT = 110;

function drawLetterhead(pdf: Pdf, institution: string, office: string): void {
  const top = pdf.y;
  const indent = MARK_SIDE + 12;
  pdf
    .save()
    .translate(LEFT, top)
    .scale(MARK_SIDE / mark.size)
    .path(mark.path)
    .fill(colors.primary, 'even-odd')
    .restore();
  styled(pdf, 'institution').text(institution, LEFT + indent, top, {
    width: WIDTH - indent,
    lineGap: -3,
  });
  styled(pdf, 'prose').text(office);
  pdf.y = Math.max(pdf.y, top + MARK_SIDE) + 10;
  drawRule(pdf, pdf.y, colors.primary);
}

function drawStatement(pdf: Pdf, statement: Statement): void {
  const centred = (style: Style, text: string, gapAbove: number): void => {
    styled(pdf, style).text(text, LEFT, pdf.y + gapAbove, {
      width: WIDTH,
      align: 'center',
    });
  };
  // With no table, the few lines spread over the page.
  const air = statement.tables.length > 0 ? 1 : 3.5;

  centred('title', statement.title, 26 * air);
  centred('prose', statement.opening, 10 * air);
  centred('holder', statement.holder, 4 * air);
  centred('small', statement.identity, 0);
  centred('prose', statement.claim, 8 * air);
  for (const table of statement.tables) {
    pdf.y += 14;
    drawTable(
      pdf,
      table,
      table === statement.tables.at(-1) ? ENDING_HEIGHT : 0,
    );
  }
  centred('heading', statement.totals.join('   ·   '), 14);
  statement.notes.forEach(note => centred('small', note, 2));
  centred('prose', statement.closing, 12);
}

export async function renderPdf(
  statement: Statement,
  seal: Seal,
): Promise<Buffer> {
  // They are slow to load, so a process waits until its first PDF.
  const { default: PdfDocument } = await import('pdfkit');
  const fonts = await parsedFonts();
  const { institution, title, holder } = statement;
  const caption = `${title} · ${holder}`;
  const pdf = new PdfDocument({
    ...PAPER,
    bufferPages: true,
    lang: seal.language,
    displayTitle: true,
    info: {
      Title: caption,
      Author: institution,
      Subject: seal.code,
      Creator: 'Aulario',
    },
  });
  fonts.forEach(({ name, font }) => pdf.registerFont(name, font));

  pdf.on('pageAdded', () => {
    styled(pdf, 'small').text(caption, { width: WIDTH }).moveDown();
  });
  drawLetterhead(pdf, institution, wording[seal.language].office);
  drawStatement(pdf, statement);
  drawFooters(pdf, seal);
  pdf.end();
  return buffer(pdf);
}
