import type {Entry, FrameRate, Project} from '../../models';
import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import type {FileSystem} from '../../platform/fileSystem';
import {formatLocalDate} from '../log';
import {escapeMarkup} from '../markup';
import {getFrameRate, getRateProperties} from '../timecode';
import {BYTES_PER_SAMPLE} from './audioFormat';

// Hermes has `TextEncoder`, but React Native's type declarations omit it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** Fixed, so that metadata can be rewritten without moving the samples. */
export const WAV_HEADER_SIZE = 16_384;

const CHUNK_HEADER_SIZE = 8;
const FMT_SIZE = 16;
const BEXT_SIZE = 602;
// Byte offsets of the chunk bodies.
const FMT_OFFSET = 20;
const BEXT_OFFSET = FMT_OFFSET + FMT_SIZE + CHUNK_HEADER_SIZE;
const IXML_OFFSET = BEXT_OFFSET + BEXT_SIZE + CHUNK_HEADER_SIZE;
const IXML_SIZE = WAV_HEADER_SIZE - CHUNK_HEADER_SIZE - IXML_OFFSET;
/** Byte offsets in the bext body (EBU Tech 3285). */
const BEXT_FIELD_OFFSETS = {
  originator: 256,
  originationDate: 320,
  originationTime: 330,
  timeReference: 338,
  version: 346,
};
const UINT32_RANGE = 2 ** 32;

interface WavMetadata {
  project: Pick<Project, 'name' | 'fps' | 'dropFrame'>;
  entry: Pick<Entry, 'tcFrames' | 'preRollTcFrames' | 'wallClock' | 'scene' | 'take' | 'text'>;
}

function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Rounds up, because readers floor the sample count back to a frame. */
function computeTimeReference(frameIndex: number, frameRate: FrameRate): number {
  const {numerator, denominator} = getRateProperties(frameRate);
  return Math.ceil((frameIndex * AUDIO_SAMPLE_RATE * denominator) / numerator);
}

function formatElements(values: Record<string, string | number | undefined>): string {
  return Object.entries(values)
    .map(([name, value = '']) => `<${name}>${escapeMarkup(String(value))}</${name}>`)
    .join('');
}

/** Shortens the note until the document fits `IXML_SIZE`. */
function encodeIxml({project, entry}: WavMetadata, timeReference: number): Uint8Array {
  const {numerator, denominator, isDropFrame} = getRateProperties(getFrameRate(project));
  const speed = formatElements({
    TIMECODE_RATE: `${numerator}/${denominator}`,
    TIMECODE_FLAG: isDropFrame ? 'DF' : 'NDF',
    FILE_SAMPLE_RATE: AUDIO_SAMPLE_RATE,
    AUDIO_BIT_DEPTH: BYTES_PER_SAMPLE * 8,
    TIMESTAMP_SAMPLE_RATE: AUDIO_SAMPLE_RATE,
    TIMESTAMP_SAMPLES_SINCE_MIDNIGHT_HI: Math.floor(timeReference / UINT32_RANGE),
    TIMESTAMP_SAMPLES_SINCE_MIDNIGHT_LO: timeReference % UINT32_RANGE,
  });
  const slate = formatElements({PROJECT: project.name, SCENE: entry.scene, TAKE: entry.take});
  const noteCodePoints = [...(entry.text ?? '')];
  for (;;) {
    const note = formatElements({NOTE: noteCodePoints.join('')});
    const bytes = encodeUtf8(
      '<?xml version="1.0" encoding="UTF-8"?>\n' +
        `<BWFXML><IXML_VERSION>1.61</IXML_VERSION>${slate}${note}<SPEED>${speed}</SPEED></BWFXML>`,
    );
    if (bytes.length <= IXML_SIZE || noteCodePoints.length === 0) {
      return bytes;
    }
    noteCodePoints.length = Math.floor((noteCodePoints.length * IXML_SIZE) / bytes.length);
  }
}

/** Returns the `fmt `, `bext` and `iXML` chunks and the `data` chunk's header. */
export function createWavHeader(metadata: WavMetadata, sampleCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_SIZE);
  const view = new DataView(header.buffer);

  function writeText(text: string, byteOffset: number): void {
    header.set(encodeUtf8(text), byteOffset);
  }

  function writeChunkHeader(chunkId: string, bodyOffset: number, bodySize: number): void {
    writeText(chunkId, bodyOffset - CHUNK_HEADER_SIZE);
    view.setUint32(bodyOffset - 4, bodySize, true);
  }

  const dataSize = sampleCount * BYTES_PER_SAMPLE;
  writeChunkHeader('RIFF', CHUNK_HEADER_SIZE, WAV_HEADER_SIZE - CHUNK_HEADER_SIZE + dataSize);
  writeText('WAVE', CHUNK_HEADER_SIZE);

  writeChunkHeader('fmt ', FMT_OFFSET, FMT_SIZE);
  view.setUint16(FMT_OFFSET, 1, true); // Format: integer PCM.
  view.setUint16(FMT_OFFSET + 2, 1, true); // Channel count.
  view.setUint32(FMT_OFFSET + 4, AUDIO_SAMPLE_RATE, true);
  view.setUint32(FMT_OFFSET + 8, AUDIO_SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(FMT_OFFSET + 12, BYTES_PER_SAMPLE, true);
  view.setUint16(FMT_OFFSET + 14, BYTES_PER_SAMPLE * 8, true);

  const {tcFrames, preRollTcFrames = tcFrames, wallClock} = metadata.entry;
  const timeReference = computeTimeReference(preRollTcFrames, getFrameRate(metadata.project));
  const date = new Date(wallClock);
  writeChunkHeader('bext', BEXT_OFFSET, BEXT_SIZE);
  writeText('Clapmark', BEXT_OFFSET + BEXT_FIELD_OFFSETS.originator);
  writeText(formatLocalDate(date.getTime()), BEXT_OFFSET + BEXT_FIELD_OFFSETS.originationDate);
  writeText(date.toTimeString().slice(0, 8), BEXT_OFFSET + BEXT_FIELD_OFFSETS.originationTime);
  const timeReferenceOffset = BEXT_OFFSET + BEXT_FIELD_OFFSETS.timeReference;
  view.setUint32(timeReferenceOffset, timeReference % UINT32_RANGE, true);
  view.setUint32(timeReferenceOffset + 4, Math.floor(timeReference / UINT32_RANGE), true);
  view.setUint16(BEXT_OFFSET + BEXT_FIELD_OFFSETS.version, 1, true);

  writeChunkHeader('iXML', IXML_OFFSET, IXML_SIZE);
  // Padded with spaces, which XML allows after the root element.
  header.fill(0x20, IXML_OFFSET, IXML_OFFSET + IXML_SIZE);
  header.set(encodeIxml(metadata, timeReference), IXML_OFFSET);

  writeChunkHeader('data', WAV_HEADER_SIZE, dataSize);
  return header;
}

/**
 * Replaces the header of the voice note at `path` with one for `metadata` and the file's actual size.
 * Resolves to the sample count. A missing file, or one without samples, is left alone and gives 0.
 */
export async function rewriteWavHeader(
  fileSystem: FileSystem,
  path: string,
  metadata: WavMetadata,
): Promise<number> {
  const dataSize = ((await fileSystem.getFileSize(path)) ?? 0) - WAV_HEADER_SIZE;
  const sampleCount = Math.max(0, Math.floor(dataSize / BYTES_PER_SAMPLE));
  if (sampleCount > 0) {
    await fileSystem.overwriteBytes(path, createWavHeader(metadata, sampleCount), 0);
  }
  return sampleCount;
}
