import Share from 'react-native-share';
import type {Sharing} from '../sharing';
import {toFileUrl} from './fileUrl';

export const sharing: Sharing = {
  async shareFile(path, mimeType) {
    await Share.open({url: toFileUrl(path), type: mimeType, failOnCancel: false});
  },
};
