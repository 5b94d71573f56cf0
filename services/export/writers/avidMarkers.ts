import {formatTimecode} from '../../timecode';
import {listMarkerDocuments, type TextWriter} from './writer';

export const avidMarkersWriter: TextWriter = {
  fileSuffix: '_Avid.txt',
  mimeType: 'text/plain',
  listDocuments: plan =>
    listMarkerDocuments(plan, ({position, name, comment, color}) => {
      const text = comment ? `${name} (${comment})` : name;
      return `Clapmark\t${formatTimecode(position, plan.frameRate)}\tV1\t${color}\t${text}\t1\n`;
    }),
};
