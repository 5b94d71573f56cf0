import {TurboModuleRegistry} from 'react-native';

const convert = jest.fn();
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({convert});
const {pdfRenderer} = require('../../platform/native/pdfRenderer');

test('renderPdf requests white A4 pages in a temporary file and resolves to its path', async () => {
  convert.mockResolvedValueOnce({filePath: '/tmp/report.pdf'});

  await expect(pdfRenderer.renderPdf('<p>Log</p>')).resolves.toBe('/tmp/report.pdf');
  expect(convert).toHaveBeenCalledWith({
    html: '<p>Log</p>',
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('renderPdf rejects when the conversion fails', async () => {
  convert.mockRejectedValueOnce(new Error('PDF conversion timed out'));

  await expect(pdfRenderer.renderPdf('<p>Log</p>')).rejects.toThrow('timed out');
});
