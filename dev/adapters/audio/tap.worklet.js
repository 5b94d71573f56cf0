/* global AudioWorkletProcessor, currentFrame, registerProcessor */
const CHUNK_SAMPLE_COUNT = 1024;
const QUANTUM_SAMPLE_COUNT = 128;

class TapProcessor extends AudioWorkletProcessor {
  channels = [new Float32Array(CHUNK_SAMPLE_COUNT), new Float32Array(CHUNK_SAMPLE_COUNT)];
  offset = 0;

  process([input]) {
    input.forEach((samples, index) => this.channels[index].set(samples, this.offset));
    this.offset += QUANTUM_SAMPLE_COUNT;
    if (this.offset === CHUNK_SAMPLE_COUNT) {
      const startSampleIndex = currentFrame + QUANTUM_SAMPLE_COUNT - CHUNK_SAMPLE_COUNT;
      this.port.postMessage({channels: this.channels, startSampleIndex});
      this.channels.forEach(samples => samples.fill(0));
      this.offset = 0;
    }
    return true;
  }
}

registerProcessor('tap', TapProcessor);
