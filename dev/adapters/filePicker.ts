import type {FilePicker} from '../../platform/filePicker';
import type {FileSystem} from '../../platform/fileSystem';
import {createDevFilePicker} from '../fakes/filePicker';

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept: '.zip'});
  return createDevFilePicker(fileSystem, async () => {
    // Without the reset, choosing the same file again fires `cancel`.
    input.value = '';
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file ? new Uint8Array(await file.arrayBuffer()) : null;
  });
}
