import type {Adapters} from '..';
import {archives} from './archives';
import {createNativeAudioDevice} from './audio';
import {createNativeBilling} from './billing';
import {NativeCameraView} from './camera';
import {createNativeClocks} from './clocks';
import {display} from './display';
import {createNativeFilePicker} from './filePicker';
import {fileSystem} from './fileSystem';
import {keyValueStore} from './keyValueStore';
import {lifecycle} from './lifecycle';
import {locale} from './locale';
import {pdfRenderer} from './pdfRenderer';
import {permissions} from './permissions';
import {sharing} from './sharing';
import {createNativeTranscriber} from './transcription';

export function createNativeAdapters(): Adapters {
  return {
    archives,
    audio: createNativeAudioDevice(),
    billing: createNativeBilling(),
    CameraView: NativeCameraView,
    clocks: createNativeClocks(),
    display,
    filePicker: createNativeFilePicker(),
    fileSystem,
    keyValueStore,
    lifecycle,
    locale,
    pdfRenderer,
    permissions,
    sharing,
    transcriber: createNativeTranscriber(),
  };
}
