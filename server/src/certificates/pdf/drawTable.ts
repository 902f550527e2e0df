import { colors } from '../brand';
import type { CourseTable } from '../statement';
import { drawRule, LEFT, styled, WIDTH, type Pdf, type Style } from './paper';

const CODE_WIDTH = 80;
const SHORT_WIDTH = 62;
const PADDING = { x: 6, y: 3 };

interface Row {
  height: number;
  draw(): void;
}

/** Cells from `rightFrom` on stand at the right of their column. */
function layOutRow(
  pdf: Pdf,
  texts: string[],
  style: Style,
  { widths, rightFrom }: { widths: number[]; rightFrom: number },
): Row {
  const cells = widths.map((width, index) => ({
    text: texts[index] ?? '',
    x: widths.slice(0, index).reduce((x, each) => x + each, LEFT + PADDING.x),
    box: {
      width: width - 2 * PADDING.x,
      align: index < rightFrom ? 'left' : 'right',
    } as const,
  }));
  const heights = cells.map(({ text, box }) =>
    styled(pdf, style).heightOfString(text, box),
  );
  const height = Math.max(...heights) + 2 * PADDING.y;

  return {
    height,
    draw() {
      const top = pdf.y;
      if (style === 'heading') {
        pdf.rect(LEFT, top, WIDTH, height).fill(colors.primaryTint);
      } else {
        drawRule(pdf, top + height);
      }
      for (const { text, x, box } of cells) {
        styled(pdf, style).text(text, x, top + PADDING.y, box);
      }
      pdf.y = top + height;
    },
  };
}

/**
 * No row is split, and every page that the table reaches repeats its heading.
 * The last row stays on one page with `roomAfter`.
 */
export function drawTable(
  pdf: Pdf,
  table: CourseTable,
  roomAfter: number,
): void {
  const short = table.columns.slice(2).map(() => SHORT_WIDTH);
  const nameWidth = WIDTH - CODE_WIDTH - short.length * SHORT_WIDTH;
  const grid = { widths: [CODE_WIDTH, nameWidth, ...short], rightFrom: 2 };
  const heading = layOutRow(pdf, [table.heading, table.aside], 'heading', {
    widths: [WIDTH * 0.7, WIDTH * 0.3],
    rightFrom: 1,
  });
  const columns = layOutRow(pdf, table.columns, 'column', grid);

  table.rows.forEach((texts, index) => {
    const row = layOutRow(pdf, texts, 'cell', grid);
    const above = index === 0 ? heading.height + columns.height : 0;
    const below = index === table.rows.length - 1 ? roomAfter : 0;
    const overflows = pdf.y + above + row.height + below > pdf.page.maxY();
    if (overflows) {
      pdf.addPage();
    }
    if (overflows || index === 0) {
      heading.draw();
      columns.draw();
    }
    row.draw();
  });
}
