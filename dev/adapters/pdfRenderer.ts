import type {FileSystem} from '../../platform/fileSystem';
import type {PdfRenderer} from '../../platform/pdfRenderer';
import {createDevPdfRenderer} from '../fakes/pdfRenderer';
import {PDF_ROUTE} from '../server/pdfRoute.mts';

/** A page cannot print itself to a file, so the dev server prints with Chromium. */
export function createBrowserPdfRenderer(fileSystem: FileSystem): PdfRenderer {
  return createDevPdfRenderer(fileSystem, async html => {
    const response = await fetch(PDF_ROUTE, {method: 'POST', body: html});
    if (!response.ok) {
      throw new Error(`POST ${PDF_ROUTE} responded with status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  });
}
