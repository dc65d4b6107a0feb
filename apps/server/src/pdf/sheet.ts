import { buffer } from 'node:stream/consumers';

import type { Locale } from '@complaints/contracts';
import PdfDocument from 'pdfkit';

import { typefaces, type Weight } from './fonts';
import { linesOf, type Line } from './lines';

type Style = { size: number; weight: Weight; colour: string };
type StyleName = 'title' | 'heading' | 'lead' | 'strong' | 'body' | 'label' | 'small';

// Black and grey only: it is printed and photocopied, and no colour may pass judgement on an answer.
const INK = '#1b1b1b';
const FAINT = '#5a5a5a';
const RULE = '#c8c8c8';
const PANEL = '#f2f2f2';

export const styles: Record<StyleName, Style> = {
  title: { size: 20, weight: '700Bold', colour: INK },
  heading: { size: 13, weight: '700Bold', colour: INK },
  lead: { size: 12, weight: '400Regular', colour: INK },
  strong: { size: 10.5, weight: '700Bold', colour: INK },
  body: { size: 10.5, weight: '400Regular', colour: INK },
  label: { size: 10, weight: '400Regular', colour: FAINT },
  small: { size: 8.5, weight: '400Regular', colour: FAINT },
};

const MARGIN = 54;
const FOOTER = 84;
const PANEL_PADDING = 14;
const GAP = 12;
const LEADING = 1.65;

/** `share` is its part of the row's width. `atEnd` aligns it to the far side. */
export type Cell = { text: string; style: Style; share?: number; atEnd?: boolean };

export type Sheet = ReturnType<typeof createSheet>;

/** A4 pages that are filled row by row, from the side where `locale` starts reading. */
export function createSheet(locale: Locale, info: { Title: string; Author: string }) {
  const rightToLeft = locale === 'ar';
  const pdf = new PdfDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    pdfVersion: '1.7',
    lang: locale,
    displayTitle: true,
    info,
  });
  for (const { name, font } of [...typefaces('400Regular'), ...typefaces('700Bold')]) {
    // pdfkit takes an open font, which its typings leave out.
    pdf.registerFont(name, font as unknown as Buffer);
  }
  const fullWidth = pdf.page.width - 2 * MARGIN;
  let bottom = pdf.page.height - FOOTER;
  let y = MARGIN;
  let inset = 0;

  function makeRoom(height: number) {
    if (y + height <= bottom) return;
    pdf.addPage();
    y = MARGIN;
  }

  /** Gives the top of the next `height` points, shaded if they are in a panel. */
  function advance(height: number): number {
    // Strips overlap a little, or a screen would show seams between them.
    if (inset) pdf.rect(MARGIN, y - 1, fullWidth, height + 1).fill(PANEL);
    y += height;
    return y - height;
  }

  function layOut(cells: Cell[]) {
    let offset = MARGIN + inset;
    return cells.map(({ text, style, share = 1, atEnd = false }) => {
      const width = share * (fullWidth - 2 * inset + GAP) - GAP;
      const left = rightToLeft ? pdf.page.width - offset - width : offset;
      offset += width + GAP;
      const lines = linesOf(text, {
        width,
        weight: style.weight,
        rightToLeft,
        measure: (run, { name }) => pdf.font(name, style.size).widthOfString(run),
      });
      // A single line stays beside its label, whatever its script.
      const isFlushRight = (line: Line) =>
        lines.length > 1 ? line.rightToLeft : rightToLeft !== atEnd;
      const leftOf = (line: Line) => left + (isFlushRight(line) ? width - line.width : 0);
      return { style, lines, leftOf };
    });
  }

  function draw({ runs }: Line, style: Style, left: number, baseline: number) {
    pdf.fillColor(style.colour);
    let x = left;
    for (const { text, typeface, width } of runs) {
      if (text.trim()) {
        pdf.font(typeface.name, style.size);
        pdf.text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      }
      x += width;
    }
  }

  /** A long row carries on over the page; a short one is kept whole. */
  function row(...cells: Cell[]) {
    const columns = layOut(cells);
    const size = Math.max(...cells.map(({ style }) => style.size));
    const count = Math.max(...columns.map(({ lines }) => lines.length));
    for (let index = 0; index < count; index++) {
      makeRoom(size * LEADING * (index === 0 ? Math.min(count, 3) : 1));
      const baseline = advance(size * LEADING) + size * 1.1;
      for (const { lines, style, leftOf } of columns) {
        const line = lines[index];
        if (line) draw(line, style, leftOf(line), baseline);
      }
    }
  }

  function rule(thickness = 0.5) {
    pdf.rect(MARGIN, advance(10) + 4, fullWidth, thickness).fill(thickness > 1 ? INK : RULE);
  }

  return {
    row,
    rule,
    makeRoom,
    space: (height: number) => void advance(height),

    panel(fill: () => void) {
      inset = PANEL_PADDING;
      advance(PANEL_PADDING);
      fill();
      advance(PANEL_PADDING);
      inset = 0;
    },

    finish(footer: (page: number, pages: number) => void): Promise<Buffer> {
      const pages = pdf.bufferedPageRange().count;
      bottom = Infinity;
      for (let page = 1; page <= pages; page++) {
        pdf.switchToPage(page - 1);
        y = pdf.page.height - FOOTER + PANEL_PADDING;
        rule();
        footer(page, pages);
      }
      pdf.end();
      return buffer(pdf);
    },
  };
}
