import {generatePDF} from 'react-native-html-to-pdf';
import {PDF_PAGE, type PdfRenderer} from '../pdfRenderer';

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    // Without `directory` and `fileName`, both platforms write a unique private temporary file.
    const {filePath} = await generatePDF({
      html,
      width: PDF_PAGE.width,
      height: PDF_PAGE.height,
      // Only iOS reads these three. Android takes the margin from the document's `@page` rule.
      padding: PDF_PAGE.margin,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    return filePath;
  },
};
