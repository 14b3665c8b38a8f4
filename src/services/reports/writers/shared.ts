import { toAmount } from '../../../utils/money';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** For HTML and XML alike. */
export const escapeMarkup = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);

const IN_KOBO = /^(\d+|-[1-9]\d*)\.\d\d$/;

/** `toAmount`, skipping the arithmetic for a ledger's worth of amounts that are already in kobo. */
export const amountText = (value: string): string => (IN_KOBO.test(value) ? value : toAmount(value));

/** Lets the screen draw and take taps in the middle of a long export. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

const ROWS_BETWEEN_PAUSES = 5000;

export async function inBatches<Item>(
  items: readonly Item[],
  work: (batch: Item[], start: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_BETWEEN_PAUSES) {
    if (start > 0) await pause();
    work(items.slice(start, start + ROWS_BETWEEN_PAUSES), start);
  }
}

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
