import {defineDevAction} from '../../devControls';

interface CapturedChunk {
  left: Float32Array;
  right: Float32Array;
  /** The browser's own figure for when the first sample left the device, on `performance.now()`. */
  performanceMs: number;
}

let capturedChunks: CapturedChunk[] | null = null;

export function recordOutputChunk(chunk: CapturedChunk): void {
  capturedChunks?.push(chunk);
}

defineDevAction('startOutputCapture', null, () => {
  capturedChunks = [];
});
defineDevAction('stopOutputCapture', null, () => {
  const chunks = capturedChunks;
  capturedChunks = null;
  return chunks;
});
