import type {Sharing} from '../../platform/sharing';
import type {DevFileSystem} from '../fakes/fileSystem';
import {createDevSharing} from '../fakes/sharing';

/** A download replaces the share sheet. */
export function createBrowserSharing(fileSystem: DevFileSystem): Sharing {
  return createDevSharing(fileSystem, ({fileName, mimeType, bytes}) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  });
}
