import type { Lettering } from './printout';

/** Inter's widths from the space to the tilde, in hundredths of an em, rounded up. */
// prettier-ignore
const REGULAR = [
  29, 29, 47, 64, 65, 99, 65, 30, 37, 37, 51, 67, 29, 46, 29, 37, 64, 41, 61, 62, 65, 60, 63, 57, 62, 63, 29, 31,
  67, 67, 67, 52, 97, 69, 66, 74, 73, 61, 60, 75, 75, 27, 58, 68, 57, 91, 76, 77, 64, 77, 65, 65, 65, 75, 69, 99,
  69, 68, 63, 37, 37, 37, 48, 46, 33, 57, 62, 58, 62, 59, 38, 62, 60, 25, 25, 55, 25, 88, 60, 60, 62, 62, 38, 53,
  33, 60, 57, 82, 55, 57, 56, 43, 34, 43, 67,
];
// prettier-ignore
const BOLD = [
  24, 34, 56, 65, 66, 102, 68, 34, 38, 38, 56, 68, 34, 47, 34, 39, 68, 44, 63, 65, 68, 63, 65, 59, 66, 65, 34, 35,
  68, 68, 68, 56, 102, 75, 67, 74, 73, 61, 59, 76, 75, 29, 59, 72, 57, 94, 77, 78, 65, 78, 66, 66, 67, 74, 75, 104,
  74, 74, 67, 38, 39, 38, 49, 48, 37, 59, 64, 59, 64, 60, 40, 64, 63, 28, 28, 59, 28, 92, 63, 62, 64, 64, 41, 57,
  37, 63, 60, 86, 59, 61, 58, 47, 38, 47, 68,
];
const FIRST_CODE = 32;
const TABULAR = 65;
const OTHERS: Record<string, number> = { '₦': 77, '’': 32, '·': 34 };
const WIDEST = 104;

/** A letter with a tone mark is as wide as the bare letter. One that is not listed is taken at its widest. */
export function textWidth(text: string, { size, bold, figures }: Lettering): number {
  const widths = bold ? BOLD : REGULAR;
  let total = 0;
  for (const character of text.normalize('NFD').replace(/\p{M}/gu, '')) {
    const isTabular = figures && (character === '-' || (character >= '0' && character <= '9'));
    total += isTabular
      ? TABULAR
      : (widths[character.charCodeAt(0) - FIRST_CODE] ?? OTHERS[character] ?? WIDEST);
  }
  return (total * size) / 100;
}

/** Keeps rounding from wrapping text in a column that was made to its measure. */
const SLACK = 0.01;

/** Breaks text into lines no wider than `width`: between words where it can, and within one where it must. */
export function wrapText(text: string, width: number, lettering: Lettering): string[] {
  const fits = (candidate: string): boolean => textWidth(candidate, lettering) <= width + SLACK;
  return text.split(/\r\n|[\r\n]/).flatMap((raw) => {
    const paragraph = raw.replace(/\p{Cc}/gu, ' ');
    if (fits(paragraph)) return paragraph;
    const lines: string[] = [];
    let line = '';
    for (const word of paragraph.split(/ +/)) {
      if (line !== '' && fits(`${line} ${word}`)) {
        line += ` ${word}`;
        continue;
      }
      if (line !== '') lines.push(line);
      line = '';
      for (const letter of word.match(/\P{M}\p{M}*/gu) ?? []) {
        if (line !== '' && !fits(line + letter)) {
          lines.push(line);
          line = '';
        }
        line += letter;
      }
    }
    return [...lines, line];
  });
}
