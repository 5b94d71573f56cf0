import {z} from 'zod';

const entryTypeSchema = z.enum(['clap', 'note', 'voice', 'goodTake', 'nextPart', 'nextChapter']);
export type EntryType = z.infer<typeof entryTypeSchema>;

export const entrySchema = z.object({
  /** `<projectId>/<sequenceNumber>`. */
  id: z.string(),
  projectId: z.string(),
  /** Orders the log, because `wallClock` and `tcFrames` can both step backwards. */
  sequenceNumber: z.int().positive(),
  type: entryTypeSchema,
  /** Frames since 00:00:00:00 at the project's rate. */
  tcFrames: z.int().nonnegative(),
  tcText: z.string(),
  wallClock: z.iso.datetime(),
  /** The reference's offset and anchor at the time. One differs between two entries if timecode was set. */
  offsetMs: z.int().optional(),
  anchorLocalMs: z.number().optional(),
  scene: z.string().optional(),
  take: z.int().positive().optional(),
  clapNumber: z.int().positive().optional(),
  isTailSlate: z.boolean().optional(),
  isMos: z.boolean().optional(),
  chapter: z.int().positive().optional(),
  part: z.int().positive().optional(),
  /** A note, a transcript, or a comment on a clap or marker. */
  text: z.string().optional(),
  /** Relative to the data directory. */
  audioPath: z.string().optional(),
  preRollSec: z.number().nonnegative().optional(),
  /** Frame on which the audio file starts. `tcFrames` is the frame of the press. */
  preRollTcFrames: z.int().nonnegative().optional(),
  /** Length of the audio file, pre-roll included. */
  durationSec: z.number().nonnegative().optional(),
  transcriptStatus: z.enum(['none', 'pending', 'done', 'failed']),
  /** True once the user has changed `text`; transcription then leaves it alone. */
  isTextEdited: z.boolean().optional(),
  updatedAt: z.iso.datetime(),
});

export type Entry = z.infer<typeof entrySchema>;

/** One instant of the time reference, as an entry stores it. */
export type Timestamp = Pick<
  Entry,
  'tcFrames' | 'tcText' | 'wallClock' | 'offsetMs' | 'anchorLocalMs'
>;
