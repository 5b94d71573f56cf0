import {parse} from 'csv-parse/sync';

export async function openExportSheet(app) {
  await app.openTab('Log');
  await app.tapButton('Export');
  return app.getSheet();
}

export function getRadio(app, name) {
  return app.getSheet().getByRole('radio', {name});
}

export function exportFile(app, formatName) {
  return app.receiveSharedFile(() => app.tapButton(`Export ${formatName}`));
}

export async function exportCsvRows(app, delimiter = ',') {
  return parse((await exportFile(app, 'CSV')).bytes, {bom: true, columns: true, delimiter});
}

/** Resolves to the text of each page, with single spaces between words. */
export async function readPdfPages(bytes) {
  const {getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({data: new Uint8Array(bytes)}).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const {items} = await (await pdf.getPage(pageNumber)).getTextContent();
    const text = items.map(({str, hasEOL}) => (hasEOL ? `${str} ` : str)).join('');
    // A font can map equivalent characters to one glyph.
    pageTexts.push(text.normalize().replace(/\s+/g, ' '));
  }
  await pdf.destroy();
  return pageTexts;
}
