import type {Archives} from './archives';
import type {AudioDevice} from './audio';
import type {Billing} from './billing';
import type {CameraView} from './camera';
import type {Clocks} from './clocks';
import type {Display} from './display';
import type {FilePicker} from './filePicker';
import type {FileSystem} from './fileSystem';
import type {KeyValueStore} from './keyValueStore';
import type {Lifecycle} from './lifecycle';
import type {Locale} from './locale';
import type {PdfRenderer} from './pdfRenderer';
import type {Permissions} from './permissions';
import type {Sharing} from './sharing';
import type {Transcriber} from './transcription';

/** Every device capability. An entry point passes one implementation of each to `App`. */
export interface Adapters {
  archives: Archives;
  audio: AudioDevice;
  billing: Billing;
  CameraView: CameraView;
  clocks: Clocks;
  display: Display;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  locale: Locale;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  sharing: Sharing;
  transcriber: Transcriber;
}
