const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT, SPACE] = [
  0x22, 0x5c, 0x2c, 0x5b, 0x5d, 0x7b, 0x7d, 0x20,
] as const;

/** Where the element that starts at `from` ends: at the first comma or closing bracket that is not its own. */
function endOfElement(bytes: Uint8Array, from: number): number {
  let depth = 0;
  for (let at = from; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      for (at++; at < bytes.length && bytes[at] !== QUOTE; at++) if (bytes[at] === BACKSLASH) at++;
    } else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) depth++;
    else if (depth === 0 && (byte === COMMA || byte === CLOSE_ARRAY)) return at;
    else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) depth--;
  }
  throw new SyntaxError('The list does not end.');
}

/**
 * Cuts the UTF-8 of a JSON array into its elements, for `JSON.parse` to take one at a time.
 * Large books would not fit in one string, and parsing them in one call would freeze the screen.
 */
export function* elementsOf(bytes: Uint8Array): Generator<Uint8Array> {
  let at = bytes.findIndex((byte) => byte > SPACE);
  if (bytes[at] !== OPEN_ARRAY) throw new SyntaxError('It is not a list.');
  do {
    let from = at + 1;
    while ((bytes[from] ?? Infinity) <= SPACE) from++;
    at = endOfElement(bytes, from);
    yield bytes.subarray(from, at);
  } while (bytes[at] === COMMA);
  if (bytes.subarray(at + 1).some((byte) => byte > SPACE)) throw new SyntaxError('Text follows the list.');
}
