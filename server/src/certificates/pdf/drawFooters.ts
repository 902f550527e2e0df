import type { Language } from '@aulario/contract';
import { create as createQr } from 'qrcode';
import { colors } from '../brand';
import { wording } from '../wording';
import { drawRule, LEFT, styled, WIDTH, type Pdf } from './paper';

export interface Seal {
  code: string;
  language: Language;
  /** The check page's address. */
  checkUrl: string;
}

const QR_SIDE = 76;
const GAP = 14;

/** The dark modules as one outline, so that no viewer shows seams between them. */
function qrOutline(text: string): { path: string; size: number } {
  const { size, data } = createQr(text).modules;
  const squares = [...data].map((isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1Z` : '',
  );
  return { size, path: squares.join('') };
}

/** Every page can be checked by itself, and says how many others belong with it. */
export function drawFooters(
  pdf: Pdf,
  { code, language, checkUrl }: Seal,
): void {
  const words = wording[language];
  const link = `${checkUrl}?code=${code}&lang=${language}`;
  const qr = qrOutline(link);
  const { count } = pdf.bufferedPageRange();
  const x = LEFT + QR_SIDE + GAP;
  // Text that has a height of its own starts no new page below the margin.
  const box = { width: WIDTH - QR_SIDE - GAP, height: QR_SIDE };

  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const top = pdf.page.maxY() + 2 * GAP;
    drawRule(pdf, top - GAP);
    pdf
      .save()
      .translate(LEFT, top)
      .scale(QR_SIDE / qr.size)
      .path(qr.path)
      .fill(colors.strong)
      .restore();
    styled(pdf, 'small')
      .text(words.page(page + 1, count), x, top, { ...box, align: 'right' })
      .text(words.checkCode, x, top, box);
    styled(pdf, 'code')
      .text(code, { ...box, characterSpacing: 1 })
      .moveDown(0.5);
    styled(pdf, 'small')
      .text(words.checkAt, box)
      .fillColor(colors.primary)
      .text(checkUrl, { ...box, link });
  }
}
