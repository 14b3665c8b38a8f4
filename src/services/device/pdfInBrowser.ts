import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import pdfMake from 'pdfmake/build/pdfmake';
import type { Printout } from '../reports/paper/printout';
import { pdfDefinition } from '../reports/writers/pdfDefinition';

// These are the files that the screens use. pdfmake reads each once, from the app's own cache.
const addressOf = (font: number): string => new URL(Asset.fromModule(font).uri, location.href).href;
pdfMake.setFonts({ Inter: { normal: addressOf(Inter_400Regular), bold: addressOf(Inter_700Bold) } });

export const drawPdf = (printout: Printout): Promise<Uint8Array> =>
  pdfMake.createPdf(pdfDefinition(printout)).getBuffer();
