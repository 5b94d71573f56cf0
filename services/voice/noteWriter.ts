import type {Entry} from '../../models';
import {convertMsToSamples} from '../audio';
import {createSerialQueue} from '../concurrency';
import {BYTES_PER_SAMPLE} from './audioFormat';
import type {NoteStamps} from './noteStart';
import type {NoteStorage} from './noteStorage';

/** The phone encodes each write as base64 on the JS thread, at about 5 MB/s. */
const MAX_WRITE_SIZE = 96 * 1024;
/** Limits the rate of writes while recording. A kill loses at most this much, plus a running write. */
const MIN_WRITE_SIZE = convertMsToSamples(100) * BYTES_PER_SAMPLE;

/** Streams one note to storage. After a rejection the unwritten samples remain, and a later call resumes. */
export interface NoteWriter {
  /** Null until the entry has been written. */
  getEntryId(): string | null;
  /** The first call carries the pre-roll. Keeps a reference to `samples` until they have been written. */
  writeSamples(samples: Int16Array): Promise<void>;
  /** Resolves to null when the note has no audio or has been deleted. */
  saveNote(): Promise<Entry | null>;
}

export function createNoteWriter(
  storage: NoteStorage,
  projectId: string,
  stamps: NoteStamps,
): NoteWriter {
  const runExclusive = createSerialQueue();
  const pendingChunks: Uint8Array[] = [];
  /** `pendingChunks` cover the bytes [pendingOffset, receivedByteCount) of the note. */
  let pendingOffset = 0;
  let receivedByteCount = 0;
  /** Starts at byte 0, and is written from its end, so that a kill keeps the part nearest the press. */
  let pendingPreRoll: Uint8Array = new Uint8Array(0);
  let entryId: string | null = null;
  let hasHeader = false;

  function copyPendingBytes(): Uint8Array {
    const bytes = new Uint8Array(Math.min(MAX_WRITE_SIZE, receivedByteCount - pendingOffset));
    for (let offset = 0, index = 0; offset < bytes.length; index++) {
      const part = pendingChunks[index].subarray(0, bytes.length - offset);
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }

  function releaseBytes(endOffset: number): void {
    while (pendingOffset < endOffset && pendingChunks.length > 0) {
      const byteCount = Math.min(pendingChunks[0].length, endOffset - pendingOffset);
      pendingOffset += byteCount;
      pendingChunks[0] = pendingChunks[0].subarray(byteCount);
      if (pendingChunks[0].length === 0) {
        pendingChunks.shift();
      }
    }
  }

  async function flushChunks(minByteCount: number): Promise<string> {
    entryId ??= await storage.createEntry(projectId, stamps);
    const isWriteDue = (): boolean => receivedByteCount - pendingOffset >= minByteCount;
    while (pendingPreRoll.length > 0 || isWriteDue()) {
      if (!hasHeader) {
        await storage.prepareFile(entryId);
        hasHeader = true;
      }
      if (pendingPreRoll.length > 0) {
        const offset = Math.max(0, pendingPreRoll.length - MAX_WRITE_SIZE);
        await storage.writeBytes(entryId, pendingPreRoll.subarray(offset), offset);
        pendingPreRoll = pendingPreRoll.subarray(0, offset);
      }
      if (isWriteDue()) {
        const bytes = copyPendingBytes();
        await storage.writeBytes(entryId, bytes, pendingOffset);
        releaseBytes(pendingOffset + bytes.length);
      }
    }
    return entryId;
  }

  return {
    getEntryId: () => entryId,
    async writeSamples({buffer, byteOffset, byteLength}) {
      // WAV is little-endian, as is every supported CPU.
      const bytes = new Uint8Array(buffer, byteOffset, byteLength);
      if (receivedByteCount === 0) {
        pendingPreRoll = bytes;
        pendingOffset = byteLength;
      } else {
        pendingChunks.push(bytes);
      }
      receivedByteCount += byteLength;
      await runExclusive(() => flushChunks(MIN_WRITE_SIZE));
    },
    saveNote: () => runExclusive(async () => storage.finalizeNote(await flushChunks(1))),
  };
}
