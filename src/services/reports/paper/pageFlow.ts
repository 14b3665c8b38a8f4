import { wrapText } from './measure';
import type { Ink, Lettering, PrintedPage } from './printout';

export const MARGIN = 36;
const LINE_HEIGHT = 1.35;

/** Text in one stretch of a band. `left` is from the margin. */
export interface Box extends Lettering {
  text: string;
  left: number;
  width: number;
}

/** A strip across the page, such as a table's row or a paragraph. */
export interface Band {
  boxes: readonly Box[];
  padding?: number;
  shade?: Ink;
  ruleAbove?: Ink;
  ruleBelow?: Ink;
}

interface WrappedBand extends Band {
  lines: string[][];
  lineHeight: number;
  lineCount: number;
}

function wrapBand(band: Band): WrappedBand {
  const lines = band.boxes.map((box) => wrapText(box.text, box.width, box));
  return {
    ...band,
    lines,
    lineHeight: LINE_HEIGHT * Math.max(...band.boxes.map((box) => box.size)),
    lineCount: Math.max(...lines.map((each) => each.length)),
  };
}

const heightOfLines = (band: WrappedBand, count: number): number =>
  count * band.lineHeight + 2 * (band.padding ?? 0);

export function heightOf(band: Band): number {
  const wrapped = wrapBand(band);
  return heightOfLines(wrapped, wrapped.lineCount);
}

const RULE_WEIGHT = 0.5;
/** A band with more lines than this is split at the foot of a page, since it might not fit on any. */
const MOST_LINES_KEPT_TOGETHER = 8;

/** Places bands down a page, and starts another when it is full. */
export class PageFlow {
  readonly pages: PrintedPage[] = [];
  /** Drawn again at the top of each new page: the heading of the table in progress. */
  repeated: readonly Band[] = [];
  private page: PrintedPage = { blocks: [], texts: [] };
  private top = MARGIN;

  constructor(
    private readonly room: number,
    private readonly bottom: number,
    private readonly runningHead: Band,
  ) {
    this.pages.push(this.page);
  }

  skip(height: number): void {
    this.top += height;
  }

  /** Moves to a new page unless this much room is left. */
  reserve(height: number): void {
    if (this.top + height > this.bottom) this.turnPage();
  }

  add(band: Band): void {
    const wrapped = wrapBand(band);
    let from = 0;
    while (from < wrapped.lineCount) {
      const left = wrapped.lineCount - from;
      this.reserve(heightOfLines(wrapped, Math.min(left, MOST_LINES_KEPT_TOGETHER)));
      const fitting = Math.floor((this.bottom - this.top - heightOfLines(wrapped, 0)) / wrapped.lineHeight);
      const count = Math.min(left, Math.max(fitting, MOST_LINES_KEPT_TOGETHER));
      this.top += this.draw(this.page, wrapped, this.top, from, count);
      from += count;
    }
  }

  /** Puts a band below the flowing text of each page. */
  addFooters(footerOf: (pageNumber: number, pageCount: number) => Band, top: number): void {
    this.pages.forEach((page, index) =>
      this.draw(page, wrapBand(footerOf(index + 1, this.pages.length)), top),
    );
  }

  private turnPage(): void {
    this.page = { blocks: [], texts: [] };
    this.pages.push(this.page);
    this.top = MARGIN;
    for (const band of [this.runningHead, ...this.repeated])
      this.top += this.draw(this.page, wrapBand(band), this.top);
  }

  private draw(page: PrintedPage, band: WrappedBand, top: number, from = 0, count = band.lineCount): number {
    const height = heightOfLines(band, count);
    const across = { left: MARGIN, width: this.room };
    if (band.shade) page.blocks.push({ ...across, top, height, ink: band.shade });
    if (band.ruleAbove)
      page.blocks.push({ ...across, top: top - RULE_WEIGHT, height: RULE_WEIGHT, ink: band.ruleAbove });
    if (band.ruleBelow) {
      page.blocks.push({
        ...across,
        top: top + height - RULE_WEIGHT,
        height: RULE_WEIGHT,
        ink: band.ruleBelow,
      });
    }
    band.boxes.forEach((box, index) =>
      band.lines[index]?.slice(from, from + count).forEach((text, line) => {
        const lineTop = top + (band.padding ?? 0) + line * band.lineHeight;
        if (text.trim() !== '') page.texts.push({ ...box, text, left: MARGIN + box.left, top: lineTop });
      }),
    );
    return height;
  }
}
