import type {Clocks} from '../../../platform/clocks';

/** Sizes the canvas and draws frames on it until the returned function is called. */
export type FrameSource = (options: {
  context: CanvasRenderingContext2D;
  clocks: Clocks;
  fps: number;
  onFrameDrawn(captureMonotonicMs: number): void;
  onError(): void;
}) => () => void;
