import type {Lifecycle} from '../../platform/lifecycle';
import type {AudioSessionManager, InputEndReason, InputStream} from '../audio';
import type {PermissionService} from '../permissions';

const STALL_POLL_INTERVAL_MS = 1000;
/** Counted in polls, so that a busy JS thread does not pass for a stalled input. */
const STALL_POLL_COUNT = 4;

/** `awaitingLtcConsent`, `interrupted` and `failed` last until `resume`. */
export type MicrophoneStatus =
  'closed' | 'awaitingLtcConsent' | 'opening' | 'open' | 'interrupted' | 'failed';

export interface Microphone {
  /** Also accepts the gap that opening the input can leave in LTC. */
  resume(): void;
  close(): void;
}

export interface MicrophoneDependencies {
  audio: AudioSessionManager;
  permissions: PermissionService;
  lifecycle: Lifecycle;
}

interface MicrophoneListener {
  /** Samples are gapless only while the status stays `open`. */
  onStatusChange(status: MicrophoneStatus): void;
  onSamples(samples: Float32Array, startSampleIndex: number, stream: InputStream): void;
}

/** Keeps the input open while the app is in the foreground and has the permission. */
export function openMicrophone(
  {audio, permissions, lifecycle}: MicrophoneDependencies,
  {onStatusChange, onSamples}: MicrophoneListener,
): Microphone {
  let status: MicrophoneStatus = 'closed';
  let activeRequest: {stream?: InputStream} | null = null;
  let hasLtcConsent = false;
  let idlePollCount = 0;

  function setStatus(nextStatus: MicrophoneStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      onStatusChange(status);
    }
  }

  function closeStream(nextStatus: MicrophoneStatus): void {
    activeRequest?.stream?.close();
    activeRequest = null;
    setStatus(nextStatus);
  }

  async function openStream(): Promise<void> {
    const request: {stream?: InputStream} = {};
    activeRequest = request;
    idlePollCount = 0;
    setStatus('opening');

    function handleEnd(reason: InputEndReason): void {
      if (activeRequest === request) {
        closeStream(reason === 'routeChanged' ? 'closed' : reason);
        updateStream();
      }
    }

    try {
      request.stream = await audio.openInput({
        preferredInput: 'builtInMicrophone',
        onEnd: handleEnd,
        onSamples(samples, startSampleIndex) {
          if (activeRequest === request && request.stream) {
            idlePollCount = 0;
            setStatus('open');
            onSamples(samples, startSampleIndex, request.stream);
          }
        },
      });
      if (activeRequest !== request) {
        request.stream.close();
      }
    } catch {
      handleEnd('failed');
    }
  }

  function updateStream(): void {
    if (!lifecycle.isForeground() || permissions.store.getState().microphone !== 'granted') {
      closeStream('closed');
    } else if (status === 'closed' || status === 'awaitingLtcConsent') {
      if (audio.store.getState().willInputInterruptLtc && !hasLtcConsent) {
        setStatus('awaitingLtcConsent');
      } else {
        void openStream();
      }
    }
  }

  const subscriptions = [
    lifecycle.onForegroundChange(updateStream),
    permissions.store.subscribe(updateStream),
    audio.store.subscribe(updateStream),
  ];
  const stallTimer = setInterval(() => {
    if (activeRequest?.stream && ++idlePollCount >= STALL_POLL_COUNT) {
      closeStream('failed');
    }
  }, STALL_POLL_INTERVAL_MS);
  updateStream();

  return {
    resume() {
      hasLtcConsent = true;
      if (!activeRequest) {
        setStatus('closed');
        updateStream();
      }
    },
    close() {
      clearInterval(stallTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      closeStream('closed');
    },
  };
}
