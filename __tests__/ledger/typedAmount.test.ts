import fc from 'fast-check';
import { readTypedAmount } from '../../src/utils/typedAmount';

const SEEDED = { seed: 2026, numRuns: 3000 };

describe('typed amounts', () => {
  it.each([
    ['₦1,250,000.50', '1250000.50'],
    ['$ 1 250 000', '1250000.00'],
    ['1\u00a0250\u202f000.5', '1250000.50'],
    ['.5', '0.50'],
    ['007', '7.00'],
    ['999,999,999,999,999.99', '999999999999999.99'],
  ])('reads %s', (typed, amount) => expect(readTypedAmount(typed)).toBe(amount));

  it.each([
    ['', 'empty'],
    ['₦', 'empty'],
    ['1.2.3', 'secondPoint'],
    ['1.234', 'decimals'],
    ['1,2345', 'separator'],
    ['1,000,000,000,000,000', 'tooLarge'],
    ['1e3', 'character'],
    ['0x10', 'character'],
    ['-5', 'character'],
    ['١٢', 'character'],
  ])('refuses %s', (typed, fault) => expect(readTypedAmount(typed)).toMatchObject({ fault }));

  it('gives back any amount, however it is dressed', () => {
    const dressing = fc.record({
      naira: fc.bigInt(0n, 10n ** 15n - 1n),
      kobo: fc.integer({ min: 0, max: 99 }),
      sign: fc.constantFrom('', '₦', '₦ ', '$', ' '),
      separator: fc.constantFrom('', ',', ' ', '\u00a0', '\u202f'),
    });
    fc.assert(
      fc.property(dressing, ({ naira, kobo, sign, separator }) => {
        const decimals = String(kobo).padStart(2, '0');
        const typed = `${sign}${naira.toLocaleString('en-US').replaceAll(',', separator)}.${decimals}\n`;
        expect(readTypedAmount(typed)).toBe(`${naira}.${decimals}`);
      }),
      SEEDED,
    );
  });

  it('never throws, and never takes text whose value is in doubt', () => {
    const nearly = fc.string({ unit: fc.constantFrom(...'0011223456789,,.. ₦$-(e\t'), maxLength: 24 });
    fc.assert(
      fc.property(fc.oneof(nearly, fc.string({ unit: 'binary' })), (typed) => {
        const read = readTypedAmount(typed);
        if (typeof read !== 'string') return expect(read.fault).toEqual(expect.any(String));
        const bare = typed
          .replace(/[₦$]/g, '')
          .replace(/[\s\u200B]/g, ' ')
          .trim();
        expect(bare).toMatch(/^\d*([, ]\d{3})*(\.\d{0,2})?$/);
        const [whole = '', decimals = ''] = bare.replace(/[, ]/g, '').split('.');
        return expect(read).toBe(`${BigInt(whole)}.${decimals.padEnd(2, '0')}`);
      }),
      SEEDED,
    );
  });

  it('refuses a pasted megabyte without hanging', () => {
    expect(readTypedAmount(`1${',000'.repeat(250_000)}`)).toEqual({ fault: 'tooLarge' });
  });
});
