import {getLocales, getNumberFormatSettings} from 'react-native-localize';
import type {Adapters} from '../../platform';
import {defineDevAction} from '../devControls';
import {createDevArchives} from '../fakes/archives';
import {createFakeLifecycle} from '../fakes/lifecycle';
import {createBrowserAudioDevice} from './audio';
import {createBrowserBilling} from './billing';
import {createBrowserCameraView} from './camera';
import {createBrowserClocks} from './clocks';
import {createBrowserDisplay} from './display';
import {createBrowserFilePicker} from './filePicker';
import {createMasterClock} from './masterClock';
import {createBrowserPdfRenderer} from './pdfRenderer';
import {createBrowserPermissions} from './permissions';
import {createBrowserSharing} from './sharing';
import {createBrowserStorage} from './storage';
import {createBrowserTranscriber, defineMicrophoneSwitch} from './voice';

export function createBrowserAdapters(): Adapters {
  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () => lifecycle.setForeground(!document.hidden));
  defineDevAction('setForeground', null, lifecycle.setForeground);
  const clocks = createBrowserClocks(lifecycle);
  const {keyValueStore, fileSystem} = createBrowserStorage();
  defineMicrophoneSwitch();
  return {
    archives: createDevArchives(fileSystem),
    audio: createBrowserAudioDevice(fileSystem, clocks),
    billing: createBrowserBilling(clocks),
    CameraView: createBrowserCameraView(clocks, createMasterClock(clocks)),
    clocks,
    display: createBrowserDisplay(),
    filePicker: createBrowserFilePicker(fileSystem),
    fileSystem,
    keyValueStore,
    lifecycle,
    locale: {
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
      getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
    },
    pdfRenderer: createBrowserPdfRenderer(fileSystem),
    permissions: createBrowserPermissions(lifecycle),
    sharing: createBrowserSharing(fileSystem),
    transcriber: createBrowserTranscriber(fileSystem),
  };
}
