import { getDocumentAsync } from 'expo-document-picker';
import { couldNotRead, couldNotSave, refuseOversize } from './fileRules';
import type { Files } from './types';

// The browser reads a download's bytes some time after the click, and gives no sign when it has.
const DOWNLOAD_GRACE_MS = 60_000;

export const files: Files = {
  async pick({ limitBytes, extensions }) {
    const type = extensions.map((extension) => `.${extension}`);
    const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    const { name, size } = asset.file;
    refuseOversize(name, size, limitBytes);
    try {
      return { name, size, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
    } catch (cause) {
      throw couldNotRead(name, cause);
    }
  },

  async handOver({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    try {
      link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
    } catch (cause) {
      throw couldNotSave(cause);
    }
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
    return 'downloaded';
  },

  // A browser hands files straight to and from the user's own folders, so the app holds no copies.
  clearCopies: () => Promise.resolve(),
};
