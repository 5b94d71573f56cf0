/** A4 portrait, in points. */
export const PDF_PAGE = {width: 595, height: 842, margin: 36};

export interface PdfRenderer {
  /**
   * Prints a self-contained HTML document on pages of `PDF_PAGE`. Resolves to the `FileSystem` path
   * of a temporary file, which the caller checks and then moves or removes. Calls must not overlap.
   */
  renderPdf(html: string): Promise<string>;
}
