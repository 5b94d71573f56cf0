import {createRandom} from '../../dev/random';
import {convertDbToGain, measurePeak} from '../../services/audio';
import {createCableJamSession} from '../../services/jam';
import {findRampDiscontinuity} from '../voice/support/ramp';
import {launchVoiceApp} from '../voice/support/voiceApp';
import {NOTIFICATION} from './support/audioFixture';

const SEEDS = Array.from({length: 12}, (_, index) => index + 1);
const STEP_COUNT = 120;
const STEP_DURATIONS_MS = [0, 0, 5, 60, 400];
const LTC_PEAK = convertDbToGain(-18);

test.each(SEEDS)(
  'random interleaving %i keeps LTC unmixed, saves every note and releases the device',
  async seed => {
    const random = createRandom(seed);
    const pickValue = values => values[random.getInteger(0, values.length - 1)];
    const app = await launchVoiceApp({
      audioCharacteristics: {seed, jitterMs: 5, doesInputRestartOutput: seed % 2 === 0},
    });
    const {audio, audioDevice, clock, ltcOutput, recorder} = app;
    const {lifecycle} = app.adapters;
    let closeScreen = await app.listenFor(2000);
    const player = await app.voice.loadPlayer(await app.recordNote(500));
    const cableJam = createCableJamSession({audio, clock, frameRate: '25', onJammed: jest.fn()});
    const screenOpeners = [
      recorder.startListening,
      audio.acquireOutput,
      () => {
        void cableJam.startListening();
        return cableJam.stopListening;
      },
      () => {
        player.play();
        return player.pause;
      },
    ];
    const actions = [
      () => {
        closeScreen();
        closeScreen = pickValue(screenOpeners)();
      },
      () => ltcOutput.startOutput(NOTIFICATION),
      () => pickValue([ltcOutput.stopOutput, ltcOutput.resumeOutput, audioDevice.failInput])(),
      () => recorder.startRecording(app.getProject()),
      () => pickValue([recorder.stopRecording, recorder.resumeMicrophone])(),
      () => app.slate.triggerClap(app.getProject()),
      () => app.settings.updateSettings({ltcChannel: pickValue(['left', 'right', 'both'])}),
      () => clock.setManualOffsetMs(random.getInteger(-5000, 5000)),
      () => audioDevice.setRoute(pickValue(['wired', 'wired', 'wired', 'speaker'])),
      () => audioDevice.setInterrupted(random.getUniform() < 0.2),
      () => audioDevice.setFailing(random.getUniform() < 0.1),
      () => lifecycle.setForeground(random.getUniform() < 0.8),
    ];
    let cablePeak = 0;
    audioDevice.onOutput((left, right) => {
      if (ltcOutput.store.getState().status === 'running') {
        cablePeak = Math.max(cablePeak, measurePeak(left), measurePeak(right));
      }
    });

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      void pickValue(actions)();
      // Microtask steps put the next action inside the opening or closing of the device.
      for (let count = random.getInteger(0, 12); count > 0; count--) {
        await Promise.resolve();
      }
      void pickValue(actions)();
      await audioDevice.advanceTime(pickValue(STEP_DURATIONS_MS));
    }

    closeScreen();
    audioDevice.setFailing(false);
    audioDevice.setRoute('wired');
    audioDevice.setInterrupted(false);
    ltcOutput.startOutput(NOTIFICATION);
    await jest.advanceTimersByTimeAsync(2000);
    expect(ltcOutput.store.getState().status).toBe('running');
    expect(Math.max(...Object.values(ltcOutput.measurePeaks()))).toBeCloseTo(LTC_PEAK, 3);
    expect(cablePeak).toBeCloseTo(LTC_PEAK, 3);
    ltcOutput.stopOutput();
    await audioDevice.advanceTime(100);
    expect(audioDevice.getStatus()).toEqual({
      sessionMode: 'inactive',
      isOutputOpen: false,
      openInput: null,
      notification: null,
    });
    for (const entry of (await app.readEntries()).filter(({type}) => type === 'voice')) {
      const {samples} = await app.readAudio(entry);
      expect(samples.length / 48_000).toBe(entry.durationSec);
      // The first frame can be padding.
      expect(findRampDiscontinuity(samples.subarray(1920))).toBe(-1);
    }
  },
);
