import {createStore, type StoreApi} from 'zustand/vanilla';
import {clampValue} from '../../models';
import {AUDIO_SAMPLE_RATE, type AudioBufferQueue} from '../../platform/audio';
import type {AudioEngine} from './audioEngine';
import {convertMsToSamples} from './samples';
import type {TimedOutput} from './timedOutput';
import {computeWaveform, type Waveform} from './waveform';

const BUFFER_SAMPLE_COUNT = convertMsToSamples(500);
const QUEUED_BUFFER_COUNT = 4;

export interface PlayerState {
  /** An interruption, a route change, LTC or another player pauses playback. */
  status: 'paused' | 'playing' | 'ended' | 'failed';
}

export interface AudioPlayer {
  store: StoreApi<PlayerState>;
  durationSec: number;
  getPositionSec(): number;
  computeWaveform(bucketCount: number): Promise<Waveform>;
  /** Does nothing while LTC runs. At the end of the file it starts from the beginning. */
  play(): void;
  /** A paused player holds no resource besides its samples, so it needs no disposal. */
  pause(): void;
  seekTo(positionSec: number): void;
}

/** `claimPlayback` pauses any other player, and returns false when playback is unavailable. */
export function createPlayer(
  samples: Float32Array,
  engine: AudioEngine,
  claimPlayback: (player: AudioPlayer) => boolean,
): AudioPlayer {
  const store = createStore<PlayerState>(() => ({status: 'paused'}));
  let startOffset = 0;
  let stream: {queue: AudioBufferQueue; output: TimedOutput; startIndex: number} | null = null;
  let cleanups: (() => void)[] = [];

  function getSampleOffset(): number {
    const playedCount = stream ? stream.output.getRenderedSampleCount() - stream.startIndex : 0;
    return Math.min(samples.length, startOffset + playedCount);
  }

  function stopStream(sampleOffset: number): void {
    stream?.queue.stop();
    stream = null;
    startOffset = sampleOffset;
  }

  function stopPlayback(status: PlayerState['status']): void {
    stopStream(status === 'ended' ? samples.length : getSampleOffset());
    cleanups.splice(0).forEach(runCleanup => runCleanup());
    store.setState({status});
  }

  function startStream(output: TimedOutput): void {
    let nextOffset = startOffset;
    let queuedCount = 0;
    const queue = output.createQueue(0, () => {
      queuedCount--;
      fillBuffers();
    });

    function fillBuffers(): void {
      for (; queuedCount < QUEUED_BUFFER_COUNT && nextOffset < samples.length; queuedCount++) {
        queue.enqueueBuffer(samples.subarray(nextOffset, nextOffset + BUFFER_SAMPLE_COUNT), 'both');
        nextOffset += BUFFER_SAMPLE_COUNT;
      }
      if (queuedCount === 0) {
        stopPlayback('ended');
      }
    }

    stream = {queue, output, startIndex: output.getRenderedSampleCount()};
    fillBuffers();
  }

  function followOutput(): void {
    const output = engine.getOutput();
    const {outputStatus} = engine.store.getState();
    if (outputStatus === 'failed') {
      stopPlayback('failed');
    } else if (outputStatus === 'interrupted' || (stream && stream.output !== output)) {
      stopPlayback('paused');
    } else if (output && !stream) {
      startStream(output);
    }
  }

  function isPlaying(): boolean {
    return store.getState().status === 'playing';
  }

  const player: AudioPlayer = {
    store,
    durationSec: samples.length / AUDIO_SAMPLE_RATE,
    getPositionSec: () => getSampleOffset() / AUDIO_SAMPLE_RATE,
    computeWaveform: bucketCount => computeWaveform(samples, bucketCount),
    play() {
      if (!isPlaying() && claimPlayback(player)) {
        startOffset = startOffset < samples.length ? startOffset : 0;
        cleanups = [engine.acquireOutput(), engine.store.subscribe(followOutput)];
        store.setState({status: 'playing'});
        followOutput();
      }
    },
    pause() {
      if (isPlaying()) {
        stopPlayback('paused');
      }
    },
    seekTo(positionSec) {
      if (!Number.isFinite(positionSec)) {
        throw new RangeError(`positionSec must be finite, received ${positionSec}`);
      }
      stopStream(clampValue(convertMsToSamples(positionSec * 1000), 0, samples.length));
      if (isPlaying()) {
        followOutput();
      } else {
        store.setState({status: 'paused'});
      }
    },
  };
  return player;
}
