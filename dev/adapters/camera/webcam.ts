import type {FrameSource} from './frameSource';

export const startWebcam: FrameSource = ({context, clocks, fps, onFrameDrawn, onError}) => {
  const video = document.createElement('video');
  const streamPromise = navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: 1280, height: 720, frameRate: fps},
  });
  let isStopped = false;

  function drawFrame(nowMs: number, {captureTime = nowMs}: VideoFrameCallbackMetadata): void {
    if (!isStopped) {
      context.canvas.width = video.videoWidth;
      context.canvas.height = video.videoHeight;
      context.drawImage(video, 0, 0);
      onFrameDrawn(captureTime + clocks.getMonotonicMs() - performance.now());
      video.requestVideoFrameCallback(drawFrame);
    }
  }

  async function playStream(stream: MediaStream): Promise<void> {
    stream.getVideoTracks()[0].onended = onError;
    video.muted = true;
    video.srcObject = stream;
    video.requestVideoFrameCallback(drawFrame);
    await video.play();
  }

  streamPromise.then(playStream).catch(() => isStopped || onError());
  return () => {
    isStopped = true;
    streamPromise.then(stream => stream.getVideoTracks()[0].stop()).catch(() => undefined);
  };
};
