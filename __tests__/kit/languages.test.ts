import * as en from '../../src/i18n/en';
import * as pcm from '../../src/i18n/pcm';

/** Each key with the placeholders that its text uses. */
const keysOf = (node: object, path = ''): string[] =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${path}${key} ${[...new Set(value.match(/{{\w+/g))].sort().join(' ')}`]
      : keysOf(value, `${path}${key}.`),
  );

test('Pidgin has every English key, with the same placeholders', () => {
  expect(keysOf(en).length).toBeGreaterThan(1000);
  expect(keysOf(pcm).sort()).toEqual(keysOf(en).sort());
});
