import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Refusal } from '../../types/message';
import { type InlineFonts, writeHtml } from '../reports/writers/html';
import type { PdfMaker } from './types';

async function fontAsBase64(font: number): Promise<string> {
  // The font is in the app's own package; this only copies it to where it can be read.
  const asset = await Asset.fromModule(font).downloadAsync();
  return new File(asset.localUri ?? asset.uri).base64();
}

let fonts: InlineFonts | undefined;

export const pdf: PdfMaker = {
  async make(printout) {
    try {
      fonts ??= { regular: await fontAsBase64(Inter_400Regular), bold: await fontAsBase64(Inter_700Bold) };
      const { width, height } = printout;
      // Android would otherwise enlarge the text by the phone's font setting, and it would overrun its columns.
      const { uri } = await printToFileAsync({
        html: writeHtml(printout, fonts),
        width,
        height,
        textZoom: 100,
      });
      const printed = new File(uri);
      return await printed.bytes().finally(() => printed.delete());
    } catch (cause) {
      throw new Refusal('reports.fault.pdf', {}, { cause });
    }
  },
};
