import {createSimulatedAudioDevice} from '../../../dev/fakes/audioDevice';
import {createFakeDevice} from '../../../dev/fakes/device';
import {renderRamp} from '../../../dev/fakes/inputSource';
import {createScriptedTranscriber} from '../../../dev/fakes/transcriber';
import {createFullDiskInterceptor} from '../../../dev/fakes/writeFaults';
import {launchApp} from '../../support/testDevice';
import {parseWavFile} from './wavFile';

/**
 * Launches with a project and a ramp as the microphone. Passing a used `device` kills its previous launch.
 * `advanceAudio` runs no timer, so transcriptions and undo periods end only through Jest's timers.
 */
export async function launchVoiceApp({
  device = createFakeDevice(),
  frameRate = '25',
  preRollSec = 15,
  audioCharacteristics = {},
  languageTags = ['en-GB'],
} = {}) {
  jest.clearAllTimers();
  const audioDevice = createSimulatedAudioDevice(
    device.clocks,
    device.fileSystem,
    audioCharacteristics,
  );
  audioDevice.setInputSource('builtInMicrophone', renderRamp);
  const transcribeFile = jest.fn(createScriptedTranscriber().transcribeFile);
  const app = await launchApp(device, {
    audio: audioDevice,
    transcriber: {transcribeFile},
    locale: {getLanguageTags: () => languageTags, getDecimalSeparator: () => '.'},
  });
  if (!app.getProject()) {
    await app.projects.createProject({
      name: 'Day 1',
      fps: parseFloat(frameRate),
      dropFrame: frameRate.endsWith('DF'),
    });
    await app.settings.updateSettings({preRollSec});
  }
  const {recorder} = app.voice;
  const advanceAudio = audioDevice.advanceTime;
  const readEntries = () => app.log.readEntries(app.getProject().id);
  const readLatestEntry = async () => (await readEntries()).at(-1);
  await advanceAudio(0);

  async function holdRecord(durationMs) {
    recorder.startRecording(app.getProject());
    await advanceAudio(durationMs);
  }

  return {
    ...app,
    recorder,
    audioDevice,
    transcribeFile,
    advanceAudio,
    readEntries,
    readLatestEntry,
    holdRecord,
    async listenFor(durationMs) {
      const stopListening = recorder.startListening();
      await advanceAudio(durationMs);
      return stopListening;
    },
    async recordNote(durationMs) {
      await holdRecord(durationMs);
      recorder.stopRecording();
      await advanceAudio(100);
      return readLatestEntry();
    },
    readAudio: async ({audioPath}) =>
      parseWavFile(await device.fileSystem.readBytes(`/data/${audioPath}`)),
    listAudioFiles: () => device.fileSystem.listFiles('/data'),
    setDiskFull(isFull) {
      device.interceptMutation = createFullDiskInterceptor(() => isFull);
    },
  };
}
