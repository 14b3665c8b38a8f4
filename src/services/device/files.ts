import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Refusal } from '../../types/message';
import { couldNotRead, couldNotSave, refuseOversize } from './fileRules';
import type { Files, OutgoingFile } from './types';

const OUTGOING_FOLDER = 'outgoing';
// expo-document-picker and expo-print leave their copies in these folders of the cache.
const LIBRARY_FOLDERS = ['DocumentPicker', 'Print'];

function writeCopy({ name, bytes }: OutgoingFile): File {
  try {
    const copy = new File(Paths.cache, OUTGOING_FOLDER, name);
    copy.create({ intermediates: true, overwrite: true });
    copy.write(bytes);
    // Android writes once and ignores the count, so a disk that fills up cuts the file short without an error.
    if (copy.size !== bytes.length)
      throw new Error(`Only ${copy.size} of ${bytes.length} bytes were written.`);
    return copy;
  } catch (cause) {
    throw couldNotSave(cause);
  }
}

export const files: Files = {
  // Phones filter by MIME type, and give a backup or a bank's CSV whichever they like, so every file is offered.
  async pick({ limitBytes }) {
    // The picker makes its own copy, which fails on a full disk or for a cloud file with no connection.
    const picked = await getDocumentAsync({ copyToCacheDirectory: true }).catch((cause: unknown) => {
      throw new Refusal('device.couldNotPick', {}, { cause });
    });
    const asset = picked.assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    try {
      refuseOversize(asset.name, copy.size, limitBytes);
      const bytes = await copy.bytes().catch((cause: unknown) => {
        throw couldNotRead(asset.name, cause);
      });
      return { name: asset.name, size: bytes.length, bytes };
    } finally {
      if (copy.exists) copy.delete();
    }
  },

  // The copy stays after the sheet closes, because the receiving app may read it later.
  async handOver(file) {
    const copy = writeCopy(file);
    try {
      await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
    } catch (cause) {
      throw new Refusal('device.couldNotShare', {}, { cause });
    }
    return 'shared';
  },

  async clearCopies() {
    for (const name of [OUTGOING_FOLDER, ...LIBRARY_FOLDERS]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
