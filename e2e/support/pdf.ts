import { extractText } from 'unpdf';

/** The text of each page, on one line. */
export async function pdfPages(pdf: ArrayBuffer | Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
