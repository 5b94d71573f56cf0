import {formatTimecode} from '../../../services/timecode';
import type {MasterClock} from '../../fakes/ltcMaster';
import type {FrameSource} from './frameSource';

const IMAGE_WIDTH = 640;
const IMAGE_HEIGHT = 854;
const DIGIT_WIDTH = 32;
const DIGIT_HEIGHT = 66;
const DIGIT_PITCH = 54;
const FIELD_GAP = 20;
const STROKE_WIDTH = 8;
const SLANT = 0.08;
const LINE_WIDTH = 7 * DIGIT_PITCH + 3 * FIELD_GAP + DIGIT_WIDTH;
const LIT_COLOR = '#FF4A36';
const UNLIT_COLOR = '#220605';
/** The end points of segments a to g, in units of the digit's width and height. */
const SEGMENTS = {
  a: [0, 0, 1, 0],
  b: [1, 0, 1, 0.5],
  c: [1, 0.5, 1, 1],
  d: [0, 1, 1, 1],
  e: [0, 0.5, 0, 1],
  f: [0, 0, 0, 0.5],
  g: [0, 0.5, 1, 0.5],
};
const LIT_SEGMENTS = 'abcdef bc abdeg abcdg bcfg acdfg acdefg abc abcdefg abcdfg'.split(' ');

function drawDigit(context: CanvasRenderingContext2D, digit: number, left: number): void {
  for (const [name, [x1, y1, x2, y2]] of Object.entries(SEGMENTS)) {
    const [xInset, yInset] = y1 === y2 ? [0.8 * STROKE_WIDTH, 0] : [0, 0.7 * STROKE_WIDTH];
    context.strokeStyle = LIT_SEGMENTS[digit].includes(name) ? LIT_COLOR : UNLIT_COLOR;
    context.beginPath();
    context.moveTo(left + x1 * DIGIT_WIDTH + xInset, (y1 - 0.5) * DIGIT_HEIGHT + yInset);
    context.lineTo(left + x2 * DIGIT_WIDTH - xInset, (y2 - 0.5) * DIGIT_HEIGHT - yInset);
    context.stroke();
  }
}

/** Draws a seven-segment LED slate that sways as in a hand-held shot. */
function drawSlate(context: CanvasRenderingContext2D, digits: string, monotonicMs: number): void {
  context.reset();
  context.fillStyle = '#2B2E32';
  context.fillRect(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT);
  context.translate(
    IMAGE_WIDTH / 2 + 6 * Math.sin(monotonicMs / 700),
    IMAGE_HEIGHT / 2 + 5 * Math.sin(monotonicMs / 450),
  );
  context.rotate(0.02 * Math.sin(monotonicMs / 1100));
  context.fillStyle = '#0E0101';
  context.fillRect(
    -LINE_WIDTH / 2 - 28,
    -DIGIT_HEIGHT / 2 - 26,
    LINE_WIDTH + 56,
    DIGIT_HEIGHT + 52,
  );
  context.transform(1, 0, -SLANT, 1, -LINE_WIDTH / 2, 0);
  context.lineWidth = STROKE_WIDTH;
  context.lineCap = 'round';
  context.fillStyle = LIT_COLOR;
  [...digits].forEach((digit, index) => {
    const left = index * DIGIT_PITCH + (index >> 1) * FIELD_GAP;
    drawDigit(context, Number(digit), left);
    if (index > 0 && index % 2 === 0) {
      context.beginPath();
      context.arc(left - FIELD_GAP, DIGIT_HEIGHT / 2, STROKE_WIDTH / 2, 0, 2 * Math.PI);
      context.fill();
    }
  });
}

export function createSlateSource(master: MasterClock): FrameSource {
  return ({context, clocks, fps, onFrameDrawn}) => {
    context.canvas.width = IMAGE_WIDTH;
    context.canvas.height = IMAGE_HEIGHT;
    let lastCaptureMs = 0;
    let requestId = requestAnimationFrame(captureLatestFrame);

    /** The sensor keeps its own rate; frames that pass while the page is busy are dropped. */
    function captureLatestFrame(): void {
      requestId = requestAnimationFrame(captureLatestFrame);
      const captureMs = (Math.floor((clocks.getMonotonicMs() * fps) / 1000) * 1000) / fps;
      if (captureMs !== lastCaptureMs) {
        lastCaptureMs = captureMs;
        const label = formatTimecode(
          Math.floor(master.getFramePosition(captureMs)),
          master.getFrameRate(),
        );
        drawSlate(context, label.replace(/\D/g, ''), captureMs);
        onFrameDrawn(captureMs);
      }
    }

    return () => cancelAnimationFrame(requestId);
  };
}
