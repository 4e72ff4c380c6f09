// What showing or printing a report takes. It is an entry of its own, which loads no template.

/** A4. */
export const PAPER_POINTS = { width: 595, height: 842 } as const;

/** The CSS pixels across that a report takes on a screen: a sheet and the space beside it. */
export const PREVIEW_WIDTH = 856;

/** Inter's TrueType files, in base64. */
export interface ReportFonts {
  regular: string;
  bold: string;
}

const fontFace = (weight: number, base64: string) =>
  `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}) }`;

/** The fonts outweigh the report, so they are added for each use and not stored with it. */
export const withFonts = (html: string, { regular, bold }: ReportFonts) =>
  html.replace('</head>', `<style>${fontFace(400, regular)}${fontFace(700, bold)}</style></head>`);
