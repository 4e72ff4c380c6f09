export interface Printer {
  /** Lends `work` a PDF of the HTML, on paper measured in points. A browser cannot make one. */
  withPdf?<Result>(
    html: string,
    paper: { width: number; height: number },
    work: (uri: string) => Promise<Result>,
  ): Promise<Result>;
  /** Opens the system's print dialog. A phone prints the PDF, and a browser the HTML. */
  print(source: { html(): Promise<string>; pdfUri(): Promise<string> }): Promise<void>;
}
