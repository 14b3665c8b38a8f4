import { refuseOversize, safeFileName } from '../../src/services/device/fileRules';

describe('safeFileName', () => {
  test.each([
    [['Ọjà & Sons <Ltd>', '2027-01'], 'Ọjà-Sons-Ltd-2027-01.pdf'],
    [['../../etc/passwd'], 'etc-passwd.pdf'],
    [['C:\\pay\n"slip"?', ''], 'C-pay-slip.pdf'],
    [['Ṣẹ́gun'], 'Ṣẹ́gun.pdf'],
    [['***'], 'file.pdf'],
    [['NUL'], 'NUL-file.pdf'],
  ])('%j becomes %s', (parts, name) => {
    expect(safeFileName(parts, 'pdf')).toBe(name.normalize('NFC'));
  });

  test('a long name gives way, and the parts that tell files apart stay', () => {
    const name = safeFileName(['Ọ'.repeat(300), 'EMP-007', '2027-01'], 'pdf');
    expect(name).toMatch(/^Ọ+-EMP-007-2027-01\.pdf$/);
    expect(Buffer.byteLength(name)).toBeLessThan(255);
  });
});

test('a file is refused only once it is past the limit', () => {
  expect(() => refuseOversize('a.csv', 2_097_152, 2_097_152)).not.toThrow();
  expect(() => refuseOversize('a.csv', 2_097_153, 2_097_152)).toThrow(
    expect.objectContaining({ reason: { key: 'device.fileTooLarge', values: { name: 'a.csv', limit: 2 } } }),
  );
});
