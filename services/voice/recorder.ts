import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Project} from '../../models';
import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import type {InputStream} from '../audio';
import type {ClockService} from '../clock';
import type {SettingsService} from '../settings';
import {getFrameRate} from '../timecode';
import {convertToPcm16} from './audioFormat';
import {type Capture, startCapture, type StopReason} from './capture';
import {createLevelHistory, type LevelHistory, type WaveformBar} from './levelHistory';
import {
  type Microphone,
  type MicrophoneDependencies,
  type MicrophoneStatus,
  openMicrophone,
} from './microphone';
import {locateNoteStart, type NoteStamps, type NoteStart} from './noteStart';
import type {NoteStorage} from './noteStorage';
import {createNoteWriter, type NoteWriter} from './noteWriter';
import {createRingBuffer, type RingBuffer} from './ringBuffer';

interface RecorderState {
  microphoneStatus: MicrophoneStatus;
  bars: WaveformBar[];
  isInputSilent: boolean;
  /** The pre-roll that a press would get now. */
  heldSec: number;
  /** Null unless a note is being recorded. */
  recordingStamps: NoteStamps | null;
  /** Since the press. */
  recordedSec: number;
  /** Why the last recording ended, until the next press. */
  stopReason: StopReason | null;
}

export interface Recorder {
  store: StoreApi<RecorderState>;
  /**
   * Fills the pre-roll whenever the microphone is available. The returned function saves a running
   * recording, discards the pre-roll and releases the microphone.
   */
  startListening(): () => void;
  resumeMicrophone(): void;
  /** Does nothing while recording, or unless the microphone is open. */
  startRecording(project: Project): void;
  stopRecording(): void;
}

export interface RecorderDependencies extends MicrophoneDependencies {
  clock: ClockService;
  settings: SettingsService;
}

/** One gapless run of the microphone. Sample indices count from the first sample in `ring`. */
interface Input {
  getSampleIndex: InputStream['getSampleIndex'];
  maxPreRollSec: number;
  ring: RingBuffer;
  levels: LevelHistory;
}

const NO_INPUT_STATE = {bars: [], isInputSilent: false, heldSec: 0, recordedSec: 0};

export function createRecorder(
  dependencies: RecorderDependencies,
  storage: NoteStorage,
  saveNote: (writer: NoteWriter) => void,
): Recorder {
  const {clock, settings} = dependencies;
  const store = createStore<RecorderState>(() => ({
    ...NO_INPUT_STATE,
    microphoneStatus: 'closed',
    recordingStamps: null,
    stopReason: null,
  }));
  /** Also holds released captures that wait for their last samples. */
  const captures = new Set<Capture>();
  let recording: {start: NoteStart; capture: Capture} | null = null;
  let microphone: Microphone | null = null;
  let input: Input | null = null;

  function createInput(stream: InputStream, firstSampleIndex: number): Input {
    const {preRollSec} = settings.store.getState();
    return {
      getSampleIndex: monotonicMs => stream.getSampleIndex(monotonicMs) - firstSampleIndex,
      maxPreRollSec: preRollSec,
      ring: createRingBuffer(preRollSec * AUDIO_SAMPLE_RATE),
      levels: createLevelHistory(preRollSec),
    };
  }

  function publishLevels({ring, levels}: Input): void {
    const {startSampleIndex = ring.getStartIndex(), pressSampleIndex = Infinity} =
      recording?.start ?? {};
    store.setState({
      bars: levels.getBars(startSampleIndex, pressSampleIndex),
      isInputSilent: levels.isSilent(),
      heldSec: (ring.getEndIndex() - ring.getStartIndex()) / AUDIO_SAMPLE_RATE,
      recordedSec: Math.max(0, ring.getEndIndex() - pressSampleIndex) / AUDIO_SAMPLE_RATE,
    });
  }

  function handleSamples(chunk: Float32Array, startSampleIndex: number, stream: InputStream): void {
    input ??= createInput(stream, startSampleIndex);
    const {ring, levels} = input;
    const samples = convertToPcm16(chunk);
    captures.forEach(capture => capture.addSamples(samples, ring.getEndIndex()));
    ring.writeSamples(samples);
    if (levels.addSamples(chunk)) {
      publishLevels(input);
    }
  }

  function handleStatusChange(microphoneStatus: MicrophoneStatus): void {
    captures.forEach(capture => capture.interrupt());
    input = null;
    store.setState({...NO_INPUT_STATE, microphoneStatus});
  }

  return {
    store,
    startListening() {
      microphone?.close();
      store.setState({stopReason: null});
      const opened = openMicrophone(dependencies, {
        onSamples: handleSamples,
        onStatusChange: handleStatusChange,
      });
      microphone = opened;
      return () => {
        opened.close();
        microphone = microphone === opened ? null : microphone;
      };
    },
    resumeMicrophone: () => microphone?.resume(),
    startRecording(project) {
      if (!input || recording) {
        return;
      }
      const start = locateNoteStart({
        ...input,
        clock,
        frameRate: getFrameRate(project),
        oldestSampleIndex: input.ring.getStartIndex(),
      });
      const writer = createNoteWriter(storage, project.id, start.stamps);
      const capture = startCapture(start, writer, stopReason => {
        captures.delete(capture);
        if (recording?.capture === capture) {
          recording = null;
          store.setState({recordingStamps: null, stopReason});
        }
        saveNote(writer);
      });
      captures.add(capture);
      recording = {start, capture};
      store.setState({recordingStamps: start.stamps, recordedSec: 0, stopReason: null});
      capture.addSamples(input.ring.readSamples(start.startSampleIndex), start.startSampleIndex);
    },
    stopRecording() {
      if (input && recording) {
        recording.capture.releaseAt(input.getSampleIndex(clock.getMonotonicMs()));
        recording = null;
        store.setState({recordingStamps: null, stopReason: 'released'});
      }
    },
  };
}
