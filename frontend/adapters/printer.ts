import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_RULE, PAPER } from '@/config/paper';
import type { Printer } from '@/services/ports/printer';

import { phoneFiles } from './files';

/** expo-print takes margins as an option on iOS only. Android reads them from the document. */
function pageOptions(html: string): FilePrintOptions {
  const { margin, ...size } = PAPER;
  if (Platform.OS === 'ios') {
    return { ...size, html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  // Without a zoom, the WebView would print at the phone's text size.
  return { ...size, html: html + PAGE_RULE, textZoom: 100 };
}

export const phonePrinter: Printer = {
  async sharePdf({ html, fileName }, signal) {
    const { uri } = await printToFileAsync(pageOptions(html));
    if (signal.aborted) new File(uri).delete();
    else await phoneFiles.shareFile(fileName, uri);
  },
};
