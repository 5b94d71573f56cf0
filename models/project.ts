import {z} from 'zod';
import {fpsSchema} from './frameRate';

export const projectSchema = z.object({
  /** Part of storage keys and file paths, hence the restricted alphabet. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: z.string().min(1),
  fps: fpsSchema,
  dropFrame: z.boolean(),
  createdAt: z.iso.datetime(),
  archived: z.boolean(),
  /** Highest clap number issued. It never decreases. */
  clapCounter: z.int().nonnegative(),
  currentScene: z.string(),
  currentTake: z.int().positive(),
  chapter: z.int().positive(),
  part: z.int().positive(),
  /** Highest `sequenceNumber` issued. It never decreases. */
  sequenceCounter: z.int().nonnegative(),

  // A summary of the log, so that Clock and Projects render without loading entries.
  entryCount: z.int().nonnegative(),
  latestEntryId: z.string().nullable(),
  /** `[scene, highest slated take]` pairs. */
  slatedTakes: z.array(z.tuple([z.string(), z.int().positive()])),

  // Deletions are recorded here before they run, and resume at the next launch after a kill.
  deletedEntryIds: z.array(z.string()),
  isDeleted: z.boolean(),
});

export type Project = z.infer<typeof projectSchema>;

export const EMPTY_LOG_FIELDS = {
  sequenceCounter: 0,
  entryCount: 0,
  latestEntryId: null,
  slatedTakes: [],
  deletedEntryIds: [],
  isDeleted: false,
} satisfies Partial<Project>;
