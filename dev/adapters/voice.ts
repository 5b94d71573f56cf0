import type {Transcriber} from '../../platform/transcription';
import {defineDevSwitch} from '../devControls';
import type {DevFileSystem} from '../fakes/fileSystem';
import {renderRamp} from '../fakes/inputSource';
import {createScriptedTranscriber} from '../fakes/transcriber';
import {registerInputSource} from './audio';
import {createSpeechRecognitionTranscriber} from './speechRecognition';

const MICROPHONE_SOURCES = {browser: null, ramp: renderRamp, silence: () => undefined};

export function defineMicrophoneSwitch(): void {
  const signal = defineDevSwitch('microphoneSignal', 'Microphone signal', [
    'browser',
    'ramp',
    'silence',
  ]);
  registerInputSource('builtInMicrophone', () => MICROPHONE_SOURCES[signal.getState()]);
}

export function createBrowserTranscriber(fileSystem: DevFileSystem): Transcriber {
  const selection = defineDevSwitch('transcriber', 'Transcriber', [
    'browser',
    'scripted',
    'unavailable',
  ]);
  const transcribers = {
    browser: createSpeechRecognitionTranscriber(fileSystem),
    scripted: createScriptedTranscriber(),
    unavailable: {transcribeFile: () => Promise.reject(new Error('transcriber is unavailable'))},
  };
  return {transcribeFile: request => transcribers[selection.getState()].transcribeFile(request)};
}
