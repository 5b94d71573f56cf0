import type {AudioCharacteristics} from '../../../dev/fakes/audioDevice';
import type {Fps, FrameRate} from '../../../models';
import {AUDIO_SAMPLE_RATE} from '../../../platform/audio';
import {convertSamplesToMs} from '../../../services/audio';
import {createClockService} from '../../../services/clock';
import {createLtcDecoder, type DecodedLtcFrame} from '../../../services/ltc';
import {getProjectFramesPerLtcFrame} from '../../../services/ltc/wireRate';
import {createLtcOutputService} from '../../../services/ltcOutput';
import {createProjectRepository, createProjectService} from '../../../services/projects';
import {convertFramesToMs, subtractFrames} from '../../../services/timecode';
import {createAudioFixture, NOTIFICATION} from '../../audio/support/audioFixture';

/** Longer than the decoder takes to report a frame. */
const BURST_HISTORY_COUNT = 200;

export interface ReceivedFrame extends DecodedLtcFrame {
  monotonicMs: number;
  /** Positive when bit 0 left the connector after the frame boundary. */
  phaseErrorMs: number;
  /** True for the first frame, and for one that follows its predecessor. */
  isContinuous: boolean;
}

export async function createLtcFixture(
  characteristics?: AudioCharacteristics,
  projectRate: FrameRate = '25',
) {
  const fixture = await createAudioFixture(characteristics);
  const {device, records} = fixture;
  const clock = await createClockService(fixture);
  const repository = await createProjectRepository(records);
  const projects = createProjectService({...fixture, repository});
  const ltcOutput = createLtcOutputService({...fixture, clock, projects});
  const project = await projects.createProject({
    name: 'Day 1',
    fps: parseFloat(projectRate) as Fps,
    dropFrame: projectRate.endsWith('DF'),
  });

  /** Decodes one channel as a camera would, and compares each frame with the reference. */
  function monitorFrames(
    onFrame: (frame: ReceivedFrame) => void,
    side: 'left' | 'right' = 'left',
    frameRate = projectRate,
  ) {
    const decoder = createLtcDecoder({frameRate, sampleRate: AUDIO_SAMPLE_RATE});
    const bursts: {sampleIndex: number; monotonicMs: number}[] = [];
    let sampleCount = 0;
    let expectedIndex: number | undefined;
    device.onOutput((left, right, burstMs) => {
      bursts.unshift({sampleIndex: sampleCount, monotonicMs: burstMs});
      bursts.splice(BURST_HISTORY_COUNT);
      sampleCount += left.length;
      for (const frame of decoder.decodeSamples(side === 'left' ? left : right)) {
        const {frameIndex, startSampleIndex} = frame;
        const burst = bursts.find(({sampleIndex}) => sampleIndex <= startSampleIndex + 1)!;
        const monotonicMs =
          burst.monotonicMs + convertSamplesToMs(startSampleIndex - burst.sampleIndex);
        const position = clock.getFramePosition(frameRate, monotonicMs);
        onFrame({
          ...frame,
          monotonicMs,
          phaseErrorMs: convertFramesToMs(
            subtractFrames(position, frameIndex, frameRate),
            frameRate,
          ),
          isContinuous: subtractFrames(frameIndex, expectedIndex ?? frameIndex, frameRate) === 0,
        });
        expectedIndex = frameIndex + getProjectFramesPerLtcFrame(frameRate);
      }
    });
  }

  return {
    ...fixture,
    clock,
    projects,
    project,
    ltcOutput,
    monitorFrames,
    getStatus: () => ltcOutput.store.getState().status,
    /** Returns an array that receives every frame from now on. */
    collectFrames(side?: 'left' | 'right', frameRate?: FrameRate) {
      const frames: ReceivedFrame[] = [];
      monitorFrames(frame => frames.push(frame), side, frameRate);
      return frames;
    },
    async startOutput(durationMs = 3000) {
      ltcOutput.startOutput(NOTIFICATION);
      await device.advanceTime(durationMs);
    },
  };
}
