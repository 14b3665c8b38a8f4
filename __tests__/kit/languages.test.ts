import { i18n } from '../../src/i18n';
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

test.each(['en', 'pcm'])('%s counts none, one and many', (lng) => {
  const counted = [0, 1, 2].map((count) => parseInt(i18n.t('lists.entries', { lng, count })));
  expect(counted).toEqual([0, 1, 2]);
});
