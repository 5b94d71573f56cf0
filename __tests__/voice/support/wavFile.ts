/** Walks the RIFF chunks independently of the writer's offsets. */
export function parseWavFile(bytes) {
  const file = Buffer.from(bytes);
  const chunks = {};
  const declaredSizes = {RIFF: file.readUInt32LE(4)};
  for (let offset = 12; offset + 8 <= file.length;) {
    const chunkId = file.toString('ascii', offset, offset + 4);
    const size = file.readUInt32LE(offset + 4);
    declaredSizes[chunkId] = size;
    chunks[chunkId] = file.subarray(offset + 8, offset + 8 + size);
    offset += 8 + size + (size % 2);
  }
  return {
    hasExactSizes:
      declaredSizes.RIFF === file.length - 8 && declaredSizes.data === chunks.data.length,
    timeReference: Number(chunks.bext.readBigUInt64LE(338)),
    ixml: chunks.iXML.toString('utf8'),
    samples: new Int16Array(new Uint8Array(chunks.data).buffer, 0, chunks.data.length >> 1),
  };
}
