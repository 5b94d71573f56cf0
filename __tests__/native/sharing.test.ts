import {installNativeModule} from './support/nativeModules';

const share = installNativeModule('RNShare', {getConstants: () => ({}), open: jest.fn()});
const {sharing} = require('../../platform/native/sharing');

test('shareFile passes an encoded file URL and the MIME type', async () => {
  share.open.mockResolvedValueOnce({success: true, message: ''});

  await sharing.shareFile('/cache/Día #1 100%.csv', 'text/csv');

  expect(share.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/D%C3%ADa%20%231%20100%25.csv'],
    type: 'text/csv',
  });
});

test('shareFile resolves when the sheet is dismissed', async () => {
  share.open.mockResolvedValueOnce({success: false, message: ''});

  await expect(sharing.shareFile('/cache/log.pdf', 'application/pdf')).resolves.toBeUndefined();
});

test('shareFile rejects when the sheet fails', async () => {
  share.open.mockRejectedValueOnce(new Error('no activity'));

  await expect(sharing.shareFile('/cache/log.pdf', 'application/pdf')).rejects.toThrow('activity');
});
