import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { strFromU8 } from 'fflate';
import pdfMake from 'pdfmake/build/pdfmake';
import type { Printout } from '../reports/paper/printout';
import { pdfDefinition } from '../reports/writers/pdfDefinition';

/** From the OpenType specification: the table directory's layout, and the `post` version that names no glyphs. */
const DIRECTORY = { countAt: 4, start: 12, entryLength: 16, offsetWithinEntry: 8 };
const POST_WITHOUT_NAMES = 0x00030000;

/** pdfmake reads a font afresh for each PDF, and most of that time goes on glyph names that it never uses. */
function dropGlyphNames(font: Uint8Array): void {
  const view = new DataView(font.buffer);
  for (let index = 0; index < view.getUint16(DIRECTORY.countAt); index += 1) {
    const entry = DIRECTORY.start + index * DIRECTORY.entryLength;
    if (strFromU8(font.subarray(entry, entry + 4)) === 'post') {
      view.setUint32(view.getUint32(entry + DIRECTORY.offsetWithinEntry), POST_WITHOUT_NAMES);
    }
  }
}

/** The file is the one that the screens use, so it comes from the app's own cache. */
async function fontAsBase64(font: number): Promise<string> {
  const response = await fetch(Asset.fromModule(font).uri);
  if (!response.ok) throw new Error(`The font could not be read (${response.status}).`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  dropGlyphNames(bytes);
  return btoa(strFromU8(bytes, true));
}

let hasFonts = false;

export async function drawPdf(printout: Printout): Promise<Uint8Array> {
  if (!hasFonts) {
    pdfMake.addVirtualFileSystem({
      'regular.ttf': await fontAsBase64(Inter_400Regular),
      'bold.ttf': await fontAsBase64(Inter_700Bold),
    });
    pdfMake.setFonts({ Inter: { normal: 'regular.ttf', bold: 'bold.ttf' } });
    hasFonts = true;
  }
  return pdfMake.createPdf(pdfDefinition(printout)).getBuffer();
}
