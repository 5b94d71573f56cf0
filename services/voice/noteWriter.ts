import type {Entry} from '../../models';
import {convertMsToSamples} from '../audio';
import {createSerialQueue} from '../concurrency';
import {BYTES_PER_SAMPLE} from './audioFormat';
import type {NoteStamps} from './noteStart';
import type {NoteStorage} from './noteStorage';

/** The phone encodes each append as base64 on the JS thread, at about 5 MB/s. */
const MAX_APPEND_SIZE = 96 * 1024;
/** Limits the rate of appends while recording. A kill loses at most this much, plus a running append. */
const MIN_APPEND_SIZE = convertMsToSamples(100) * BYTES_PER_SAMPLE;

/** Streams one note to storage. After a rejection the unwritten samples remain, and a later call resumes. */
export interface NoteWriter {
  /** Null until the entry has been written. */
  getEntryId(): string | null;
  /** Keeps a reference to `samples` until they have been written. */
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
  let receivedByteCount = 0;
  let writtenByteCount = 0;
  let entryId: string | null = null;
  let isFileSizeKnown = false;

  function copyPendingBytes(): Uint8Array {
    const bytes = new Uint8Array(Math.min(MAX_APPEND_SIZE, receivedByteCount - writtenByteCount));
    for (let offset = 0, index = 0; offset < bytes.length; index++) {
      const part = pendingChunks[index].subarray(0, bytes.length - offset);
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }

  function releaseBytes(endOffset: number): void {
    while (writtenByteCount < endOffset && pendingChunks.length > 0) {
      const byteCount = Math.min(pendingChunks[0].length, endOffset - writtenByteCount);
      writtenByteCount += byteCount;
      pendingChunks[0] = pendingChunks[0].subarray(byteCount);
      if (pendingChunks[0].length === 0) {
        pendingChunks.shift();
      }
    }
  }

  async function flushChunks(minByteCount: number): Promise<string> {
    entryId ??= await storage.createEntry(projectId, stamps);
    while (receivedByteCount - writtenByteCount >= minByteCount) {
      if (!isFileSizeKnown) {
        releaseBytes((await storage.prepareFile(entryId)) ?? receivedByteCount);
      } else {
        const bytes = copyPendingBytes();
        // An append that fails can have written any prefix of `bytes`.
        isFileSizeKnown = false;
        await storage.appendBytes(entryId, bytes);
        releaseBytes(writtenByteCount + bytes.length);
      }
      isFileSizeKnown = true;
    }
    return entryId;
  }

  return {
    getEntryId: () => entryId,
    async writeSamples({buffer, byteOffset, byteLength}) {
      // WAV is little-endian, as is every supported CPU.
      pendingChunks.push(new Uint8Array(buffer, byteOffset, byteLength));
      receivedByteCount += byteLength;
      await runExclusive(() => flushChunks(MIN_APPEND_SIZE));
    },
    saveNote: () => runExclusive(async () => storage.finalizeNote(await flushChunks(1))),
  };
}
