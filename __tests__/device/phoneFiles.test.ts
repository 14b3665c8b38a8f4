import { files } from '../../src/services/device/files';
import { refusalOf } from '../import/support';

const mockPhone = { freeBytes: 0, share: jest.fn(), pick: jest.fn() };

jest.mock('expo-sharing', () => ({ shareAsync: (uri: string) => mockPhone.share(uri) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockPhone.pick() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    size = 0;
    uri = 'file:///copy';
    create() {}
    write(bytes: Uint8Array) {
      this.size = Math.min(bytes.length, mockPhone.freeBytes);
    }
  },
}));

test('a file that a full disk cut short is never shared', async () => {
  const backup = { name: 'a.taxbook', mimeType: 'application/octet-stream', bytes: new Uint8Array(100) };
  mockPhone.freeBytes = 99;
  expect(await refusalOf(files.handOver(backup))).toMatch(/^Could not save file/);
  expect(mockPhone.share).not.toHaveBeenCalled();
  mockPhone.freeBytes = 100;
  expect(await files.handOver(backup)).toBe('shared');
});

test('a cancelled picker gives nothing, and one that cannot copy says what to do', async () => {
  const wanted = { limitBytes: 100, extensions: ['csv'] };
  mockPhone.pick.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick(wanted)).toBeNull();
  mockPhone.pick.mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await refusalOf(files.pick(wanted))).toMatch(/Save it on this phone first/);
});
