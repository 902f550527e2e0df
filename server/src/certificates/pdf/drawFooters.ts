import type { Language } from '@aulario/contract';
import { create as createQr, type BitMatrix } from 'qrcode';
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

/** Each row's runs of dark modules are filled as one outline, so that no viewer shows seams between them. */
function drawQr(pdf: Pdf, { size, data }: BitMatrix, top: number): void {
  pdf
    .save()
    .translate(LEFT, top)
    .scale(QR_SIDE / size);
  for (let y = 0; y < size; y++) {
    const row = data.subarray(y * size, (y + 1) * size).join('');
    for (const run of row.matchAll(/1+/g)) {
      pdf.rect(run.index, y, run[0].length, 1);
    }
  }
  pdf.fill(colors.strong).restore();
}

/** Every page can be checked by itself, and says how many others belong with it. */
export function drawFooters(
  pdf: Pdf,
  { code, language, checkUrl }: Seal,
): void {
  const words = wording[language];
  const link = `${checkUrl}?code=${code}&lang=${language}`;
  const { modules } = createQr(link);
  const { count } = pdf.bufferedPageRange();
  const x = LEFT + QR_SIDE + GAP;
  // Text that has a height of its own starts no new page below the margin.
  const box = { width: WIDTH - QR_SIDE - GAP, height: QR_SIDE };

  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const top = pdf.page.maxY() + 2 * GAP;
    drawRule(pdf, top - GAP);
    drawQr(pdf, modules, top);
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
