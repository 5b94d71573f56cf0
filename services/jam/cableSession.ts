import {createStore, type StoreApi} from 'zustand/vanilla';
import type {FrameRate} from '../../models';
import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import {type AudioSessionManager, convertSamplesToMs, type InputStream} from '../audio';
import type {ClockService} from '../clock';
import {createLtcDecoder, type DecodedLtcFrame, type LtcSignalStatus} from '../ltc';
import {commitJam, computeMasterOffsetFrames, type JamResult} from './commitJam';
import type {JamPosition} from './estimateJam';

/** The stream's mapping from samples to monotonic time converges over this duration. */
const SETTLING_MS = 1500;
/** What remains of callback jitter after `SETTLING_MS`. The decoder's own error is a tenth of it. */
const UNCERTAINTY_MS = 2;
/** The master may have stopped since an older frame. */
const FRAME_TIMEOUT_MS = 300;
const PUBLISH_INTERVAL_MS = 90;
export const MIN_INPUT_LEVEL_DB = -66;

interface CableJamState {
  status: 'noSignal' | 'noTimecode' | 'rateMismatch' | 'settling' | 'ready' | 'applied' | 'failed';
  /** At least `MIN_INPUT_LEVEL_DB`. */
  levelDb: number;
  /** The rate on the wire, so never above 30. */
  detectedFrameRate: FrameRate | null;
  /** The latest frame. Null unless LTC runs at the project's rate. */
  master: {frameIndex: number; userBits: string; offsetFrames: number} | null;
}

interface CableJamSession {
  store: StoreApi<CableJamState>;
  /** Opens the audio input, or opens it again. A failure becomes the status `failed`. */
  startListening(): Promise<void>;
  stopListening(): void;
  /** Does nothing unless the status is `ready`. */
  requestJam(options: {shouldCopyUserBits: boolean}): void;
}

interface CableJamDependencies {
  audio: Pick<AudioSessionManager, 'openInput'>;
  clock: ClockService;
  frameRate: FrameRate;
  onJammed(result: JamResult): void;
}

/** One opening of the input. Sample indices are comparable only within it. */
interface Capture {
  stream?: InputStream;
  lastFrame?: DecodedLtcFrame;
}

function getPosition(stream: InputStream, frame: DecodedLtcFrame): JamPosition {
  return {
    framePosition: frame.frameIndex,
    monotonicMs: stream.getMonotonicMs(frame.startSampleIndex),
    uncertaintyMs: UNCERTAINTY_MS,
  };
}

export function createCableJamSession({
  audio,
  clock,
  frameRate,
  onJammed,
}: CableJamDependencies): CableJamSession {
  const store = createStore<CableJamState>(() => ({
    status: 'noSignal',
    levelDb: MIN_INPUT_LEVEL_DB,
    detectedFrameRate: null,
    master: null,
  }));
  let activeCapture: Capture | null = null;

  function describeSignal(
    {stream, lastFrame}: Capture,
    {levelDb, detectedFrameRate, hasRateMismatch}: LtcSignalStatus,
    capturedMs: number,
  ): Pick<CableJamState, 'status' | 'master'> {
    if (hasRateMismatch) {
      return {status: 'rateMismatch', master: null};
    }
    if (
      !stream ||
      !lastFrame ||
      capturedMs - convertSamplesToMs(lastFrame.startSampleIndex) > FRAME_TIMEOUT_MS
    ) {
      return {status: levelDb > MIN_INPUT_LEVEL_DB ? 'noTimecode' : 'noSignal', master: null};
    }
    const offsetFrames = computeMasterOffsetFrames(
      clock,
      frameRate,
      getPosition(stream, lastFrame),
    );
    return {
      // Frames arrive before the decoder can tell 23.976 from 24.
      status: detectedFrameRate && capturedMs >= SETTLING_MS ? 'ready' : 'settling',
      master: {frameIndex: lastFrame.frameIndex, userBits: lastFrame.userBits, offsetFrames},
    };
  }

  function closeInput(): void {
    activeCapture?.stream?.close();
    activeCapture = null;
  }

  function stopListening(): void {
    closeInput();
    store.setState(store.getInitialState());
  }

  async function startListening(): Promise<void> {
    stopListening();
    const capture: Capture = {};
    activeCapture = capture;
    const decoder = createLtcDecoder({frameRate, sampleRate: AUDIO_SAMPLE_RATE});
    let lastPublishMs = 0;

    function decodeChunk(samples: Float32Array, startSampleIndex: number): void {
      capture.lastFrame = decoder.decodeSamples(samples).at(-1) ?? capture.lastFrame;
      const capturedMs = convertSamplesToMs(startSampleIndex + samples.length);
      if (capture === activeCapture && capturedMs - lastPublishMs >= PUBLISH_INTERVAL_MS) {
        lastPublishMs = capturedMs;
        const signal = decoder.getSignalStatus();
        store.setState({
          ...describeSignal(capture, signal, capturedMs),
          levelDb: Math.max(MIN_INPUT_LEVEL_DB, signal.levelDb),
          detectedFrameRate: signal.detectedFrameRate,
        });
      }
    }

    function reportFailure(): void {
      if (capture === activeCapture) {
        store.setState({...store.getInitialState(), status: 'failed'});
      }
    }

    try {
      capture.stream = await audio.openInput({
        preferredInput: 'cable',
        onSamples: decodeChunk,
        onEnd: reason =>
          reason === 'routeChanged' && capture === activeCapture
            ? startListening()
            : reportFailure(),
      });
      if (capture !== activeCapture) {
        capture.stream.close();
      }
    } catch {
      reportFailure();
    }
  }

  return {
    store,
    startListening,
    stopListening,
    requestJam({shouldCopyUserBits}) {
      const {stream, lastFrame} = activeCapture ?? {};
      if (store.getState().status !== 'ready' || !stream || !lastFrame) {
        return;
      }
      const position = getPosition(stream, lastFrame);
      closeInput();
      store.setState({status: 'applied'});
      if (shouldCopyUserBits) {
        // The jam's write stores the same record, and reports its failure.
        clock.setUserBits(lastFrame.userBits).catch(() => undefined);
      }
      void commitJam(clock, {...position, source: 'jammedLtc', frameRate}).then(onJammed);
    },
  };
}
