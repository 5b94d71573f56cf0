import {createStore, type StoreApi} from 'zustand/vanilla';
import type {FrameRate} from '../../models';
import type {ClockService} from '../clock';
import {getRateProperties} from '../timecode';
import {commitJam, type JamResult} from './commitJam';
import {type DisplayRead, estimateJam, type JamEstimate, type JamPosition} from './estimateJam';

const READ_WINDOW_MS = 5000;
/** Without a read for this long, the display is out of view. */
const READ_TIMEOUT_MS = 1500;
const CONSENSUS_TIMEOUT_MS = 5000;
/** Rendering competes with recognition for the JS thread. */
const PUBLISH_INTERVAL_MS = 90;
const NO_ESTIMATE: JamEstimate = {status: 'insufficientReads'};

export interface CameraJamState {
  /** A position outlasts a short run of misreads, so that the Jam button does not flicker. */
  estimate: JamEstimate;
  /** The latest `HHMMSSFF` as recognized, or null while no display is in view. */
  digits: string | null;
  /** `refused` is a request that timed out without a usable estimate, until there is one again. */
  request: 'none' | 'pending' | 'refused' | 'applied';
}

export interface CameraJamSession {
  store: StoreApi<CameraJamState>;
  /** Call it for every camera frame. `digits` is null when nothing was recognized. */
  addRead(digits: string | null, monotonicMs: number): void;
  /** Jams as soon as the reads reach a consensus, or to the best estimate after 5 s. */
  requestJam(): void;
  /** Cancels a pending request and discards the reads. */
  resetSession(): void;
}

interface CameraJamDependencies {
  clock: ClockService;
  frameRate: FrameRate;
  onJammed(result: JamResult): void;
}

/**
 * Returns a capture rate that samples the display's frames at varying phases. Equal rates would leave
 * half a frame of uncertainty, and at 25 fps a 24 fps display is hard to tell from a 25 fps one.
 */
export function getCameraFps(frameRate: FrameRate): number {
  return getRateProperties(frameRate).nominalRate % 30 === 0 ? 25 : 30;
}

export function createCameraJamSession({
  clock,
  frameRate,
  onJammed,
}: CameraJamDependencies): CameraJamSession {
  const store = createStore<CameraJamState>(() => ({
    estimate: NO_ESTIMATE,
    digits: null,
    request: 'none',
  }));
  let reads: DisplayRead[] = [];
  let estimate: JamEstimate = NO_ESTIMATE;
  let lastPublishMs = -Infinity;
  let consensusTimer: ReturnType<typeof setTimeout> | undefined;

  function applyPosition(position: JamPosition, provisionalUncertaintyMs?: number): void {
    clearTimeout(consensusTimer);
    store.setState({request: 'applied'});
    void commitJam(clock, {...position, source: 'jammedCamera', frameRate}).then(result =>
      onJammed({...result, provisionalUncertaintyMs}),
    );
  }

  function handleConsensusTimeout(): void {
    if (estimate.status === 'provisional') {
      applyPosition(estimate, estimate.uncertaintyMs);
    } else {
      store.setState({request: 'refused'});
    }
  }

  function discardStaleReads(monotonicMs: number): void {
    if (reads.length > 0 && monotonicMs - reads[reads.length - 1].monotonicMs > READ_TIMEOUT_MS) {
      reads = [];
      estimate = NO_ESTIMATE;
    }
  }

  function appendRead(read: DisplayRead): void {
    const wasFrozen = estimate.status === 'notRunning';
    reads = [
      ...reads.filter(({monotonicMs}) => read.monotonicMs - monotonicMs < READ_WINDOW_MS),
      read,
    ];
    estimate = estimateJam(reads, frameRate);
    if (wasFrozen && estimate.status !== 'notRunning') {
      // Reads from before the display started would outvote the new ones for seconds.
      reads = [read];
      estimate = NO_ESTIMATE;
    }
  }

  function publishEstimate(monotonicMs: number): void {
    const {estimate: shownEstimate, request} = store.getState();
    const isHeld =
      estimate.status === 'insufficientReads' &&
      'monotonicMs' in shownEstimate &&
      monotonicMs - shownEstimate.monotonicMs <= READ_TIMEOUT_MS;
    const nextEstimate = isHeld ? shownEstimate : estimate;
    if (
      nextEstimate.status !== shownEstimate.status ||
      monotonicMs - lastPublishMs >= PUBLISH_INTERVAL_MS
    ) {
      lastPublishMs = monotonicMs;
      store.setState({
        estimate: nextEstimate,
        digits: reads.at(-1)?.digits ?? null,
        request: request === 'refused' && 'framePosition' in estimate ? 'none' : request,
      });
    }
  }

  return {
    store,
    addRead(digits, monotonicMs) {
      const {request} = store.getState();
      if (request === 'applied') {
        return;
      }
      // Users lower the phone after the tap, so a pending request keeps its reads.
      if (request !== 'pending') {
        discardStaleReads(monotonicMs);
      }
      if (digits !== null) {
        appendRead({digits, monotonicMs});
      }
      publishEstimate(monotonicMs);
      if (request === 'pending' && estimate.status === 'locked') {
        applyPosition(estimate);
      }
    },
    requestJam() {
      const {request} = store.getState();
      if (request === 'pending' || request === 'applied') {
        return;
      }
      discardStaleReads(clock.getMonotonicMs());
      if (estimate.status === 'locked') {
        applyPosition(estimate);
      } else {
        store.setState({request: 'pending'});
        consensusTimer = setTimeout(handleConsensusTimeout, CONSENSUS_TIMEOUT_MS);
      }
    },
    resetSession() {
      clearTimeout(consensusTimer);
      reads = [];
      estimate = NO_ESTIMATE;
      store.setState(store.getInitialState());
    },
  };
}
