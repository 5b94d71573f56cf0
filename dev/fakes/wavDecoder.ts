const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;

/** Decodes mono 16-bit PCM. As on the phone, a `data` chunk that overstates its size ends with the file. */
export function decodeWav(bytes: Uint8Array): Float32Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let offset = RIFF_HEADER_SIZE; offset + CHUNK_HEADER_SIZE <= bytes.length;) {
    const size = view.getUint32(offset + 4, true);
    const dataOffset = offset + CHUNK_HEADER_SIZE;
    if (String.fromCharCode(...bytes.subarray(offset, offset + 4)) === 'data') {
      const samples = new Float32Array(Math.min(size, bytes.length - dataOffset) >> 1);
      return samples.map((_, index) => view.getInt16(dataOffset + 2 * index, true) / 0x8000);
    }
    offset = dataOffset + size + (size % 2);
  }
  throw new Error(
    `bytes must contain a WAV data chunk, received ${bytes.length} bytes without one`,
  );
}
