/**
 * A report laid out on A4 pages, in points from the top left. Pages are broken here because iOS's printer
 * neither repeats a table's heading nor numbers pages, and so that phone and desktop print alike.
 */

/** Paper is black and grey whatever the app's theme, so that it prints and photocopies well. */
export type Ink = 'black' | 'dimgray' | 'lightgray' | 'whitesmoke';

export interface Lettering {
  size: number;
  bold?: boolean;
  /** Tabular figures, set against the right edge. */
  figures?: boolean;
  ink?: Ink;
}

/** One line of text, which already fits its width. */
export interface PrintedText extends Lettering {
  text: string;
  left: number;
  top: number;
  width: number;
}

/** A filled rectangle: a shade, or a rule. */
export interface PrintedBlock {
  left: number;
  top: number;
  width: number;
  height: number;
  ink: Ink;
}

export interface PrintedPage {
  blocks: PrintedBlock[];
  texts: PrintedText[];
}

export interface Printout {
  title: string;
  width: number;
  height: number;
  pages: PrintedPage[];
}

export const A4 = { short: 595, long: 842 };
