import {z} from 'zod';
import type {Records, RecordStore} from '../storage';

const VOICE_JOBS_KEY = 'voiceJobs';

const jobSchema = z.object({
  entryId: z.string(),
  stage: z.enum(['recording', 'transcription']),
  /** Transcriptions that were started and never finished. */
  attemptCount: z.int().nonnegative(),
});
export type VoiceJob = z.infer<typeof jobSchema>;

/**
 * The voice notes with unfinished work, in one record, so that a launch finds them without reading the
 * log. Changes apply in memory at once. A stored job can outlive its work, so running one is idempotent.
 */
export interface JobList {
  /** Oldest first. */
  getJobs(stage: VoiceJob['stage']): VoiceJob[];
  setJob(entryId: string, stage: VoiceJob['stage'], attemptCount?: number): void;
  removeJob(entryId: string): void;
  /** For writing the list in another transaction. */
  getRecords(): Records;
  saveJobs(): Promise<void>;
}

export async function loadJobList(records: RecordStore): Promise<JobList> {
  const storedJobs = await records.readRecord(VOICE_JOBS_KEY, z.array(jobSchema));
  const jobs = new Map(storedJobs?.map(job => [job.entryId, job]));

  function getRecords(): Records {
    return {[VOICE_JOBS_KEY]: [...jobs.values()]};
  }

  return {
    getRecords,
    getJobs: stage => [...jobs.values()].filter(job => job.stage === stage),
    setJob: (entryId, stage, attemptCount = 0) => jobs.set(entryId, {entryId, stage, attemptCount}),
    removeJob: entryId => jobs.delete(entryId),
    saveJobs: () => records.writeRecords(getRecords()),
  };
}
