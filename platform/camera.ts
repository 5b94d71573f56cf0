import type {ComponentType} from 'react';

export interface Size {
  width: number;
  height: number;
}

/** 8-bit luma, row by row, without padding. */
export interface LumaCrop extends Size {
  pixels: Uint8Array;
}

/** In layout points. The preview covers the view, and the framing box is centred in it. */
export interface Framing {
  view: Size;
  box: Size;
}

export interface CameraViewProps {
  /** Memoize it and the callbacks: a new value replaces the frame callback. */
  framing: Framing;
  /** The capture rate to request. */
  fps: number;
  /**
   * Receives the upright pixels inside the framing box and their capture time. Frames that are
   * captured before it returns are dropped.
   */
  onFrame(crop: LumaCrop, monotonicMs: number): void;
  /** The camera is missing or has failed. Mount the view again to retry. */
  onError(): void;
}

/** Fills its parent with the rear camera's preview. The camera runs exactly while it is mounted. */
export type CameraView = ComponentType<CameraViewProps>;
