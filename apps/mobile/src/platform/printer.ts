import { printAsync, printToFileAsync } from 'expo-print';
import { removeLooseFile } from './local-files';
import type { Printer } from './printer-types';

export const printer: Printer = {
  async withPdf(html, paper, work) {
    // Without `textZoom`, Android prints at the phone's own text size.
    const { uri } = await printToFileAsync({ html, ...paper, textZoom: 100 });
    try {
      return await work(uri);
    } finally {
      removeLooseFile(uri);
    }
  },

  async print({ pdfUri }) {
    await printAsync({ uri: await pdfUri() }).catch((error: { code?: string }) => {
      const wasCancelledOnIos = error.code === 'ERR_PRINT_INCOMPLETE';
      if (!wasCancelledOnIos) throw error;
    });
  },
};
