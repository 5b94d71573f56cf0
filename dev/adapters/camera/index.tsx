import {type ReactNode, useEffect, useEffectEvent, useRef} from 'react';
import {useStore} from 'zustand';
import type {CameraView, CameraViewProps, Framing, LumaCrop} from '../../../platform/camera';
import {computeCropRegion} from '../../../platform/cameraCrop';
import type {Clocks} from '../../../platform/clocks';
import {defineDevSwitch} from '../../devControls';
import type {MasterClock} from '../../fakes/ltcMaster';
import type {FrameSource} from './frameSource';
import {createSlateSource} from './simulatedSlate';
import {startWebcam} from './webcam';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function readLumaCrop(context: CanvasRenderingContext2D, framing: Framing): LumaCrop {
  const {left, top, width, height, step} = computeCropRegion(context.canvas, framing);
  const {data} = context.getImageData(left, top, width * step, height * step);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = 4 * step * (y * width * step + x);
      // BT.601 weights, as in a phone camera's YUV frames.
      pixels[y * width + x] =
        (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    }
  }
  return {pixels, width, height};
}

const reportFailure: FrameSource = ({onError}) => {
  onError();
  return () => undefined;
};

export function createBrowserCameraView(clocks: Clocks, master: MasterClock): CameraView {
  const sourceSwitch = defineDevSwitch('cameraSource', 'Camera', ['slate', 'webcam', 'failing']);
  const sources = {slate: createSlateSource(master), webcam: startWebcam, failing: reportFailure};

  return function BrowserCameraView({framing, fps, onFrame, onError}: CameraViewProps): ReactNode {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const startSource = sources[useStore(sourceSwitch)];
    const deliverFrame = useEffectEvent((context: CanvasRenderingContext2D, monotonicMs: number) =>
      onFrame(readLumaCrop(context, framing), monotonicMs),
    );
    useEffect(() => {
      const context = canvasRef.current!.getContext('2d', {willReadFrequently: true})!;
      return startSource({
        context,
        clocks,
        fps,
        onError,
        onFrameDrawn: monotonicMs => deliverFrame(context, monotonicMs),
      });
    }, [fps, onError, startSource]);
    return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
  };
}
