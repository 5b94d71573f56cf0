import type {FileSystem} from '../../platform/fileSystem';
import type {PdfRenderer} from '../../platform/pdfRenderer';

/** Writes the result of `printHtml` to a temporary file. By default that is the HTML itself. */
export function createDevPdfRenderer(
  fileSystem: FileSystem,
  printHtml: (html: string) => Promise<Uint8Array> = async html => new TextEncoder().encode(html),
): PdfRenderer {
  return {
    async renderPdf(html) {
      const path = `${fileSystem.cacheDirectory}/rendered.pdf`;
      await fileSystem.removePath(path);
      await fileSystem.appendBytes(path, await printHtml(html));
      return path;
    },
  };
}
