import {getLocales, getNumberFormatSettings} from 'react-native-localize';
import type {Adapters} from '../../platform';
import {createFakeBilling} from '../billing.fake';
import {defineDevAction} from '../devControls';
import {createDevArchives} from '../fakes/archives';
import {createFakeLifecycle} from '../fakes/lifecycle';
import {createBrowserAudioDevice} from './audio';
import {createBrowserClocks} from './clocks';
import {createBrowserDisplay} from './display';
import {createBrowserPdfRenderer} from './pdfRenderer';
import {createBrowserPermissions} from './permissions';
import {createBrowserSharing} from './sharing';
import {createBrowserStorage} from './storage';

export function createBrowserAdapters(): Adapters {
  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () => lifecycle.setForeground(!document.hidden));
  defineDevAction('setForeground', null, lifecycle.setForeground);
  const clocks = createBrowserClocks(lifecycle);
  const {keyValueStore, fileSystem} = createBrowserStorage();
  return {
    archives: createDevArchives(fileSystem),
    billing: createFakeBilling(clocks),
    audio: createBrowserAudioDevice(fileSystem, clocks),
    clocks,
    display: createBrowserDisplay(),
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
  };
}
