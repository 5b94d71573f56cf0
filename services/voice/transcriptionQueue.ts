import type {Entry} from '../../models';
import type {FileSystem} from '../../platform/fileSystem';
import type {Lifecycle} from '../../platform/lifecycle';
import {createSerialQueue} from '../concurrency';
import type {LogService} from '../log';
import type {JobList, VoiceJob} from './jobList';
import {createTranscript, type TranscriptDependencies} from './transcript';

/** One unfinished attempt can be the user closing the app. After two, the job may be what crashes it. */
const MAX_ATTEMPT_COUNT = 2;

interface TranscriptionQueue {
  /** Runs the waiting jobs one at a time, while the app is in the foreground. */
  startJobs(): void;
  retryTranscription(entryId: string): Promise<void>;
}

export interface TranscriptionDependencies extends TranscriptDependencies {
  log: LogService;
  fileSystem: FileSystem;
  lifecycle: Lifecycle;
}

export function createTranscriptionQueue(
  dependencies: TranscriptionDependencies,
  jobs: JobList,
): TranscriptionQueue {
  const {log, fileSystem, lifecycle} = dependencies;
  const runExclusive = createSerialQueue();

  async function transcribeEntry(entry: Entry, attemptCount: number): Promise<Partial<Entry>> {
    if (entry.isTextEdited || attemptCount >= MAX_ATTEMPT_COUNT) {
      return {transcriptStatus: entry.isTextEdited ? 'done' : 'failed'};
    }
    jobs.setJob(entry.id, 'transcription', attemptCount + 1);
    await jobs.saveJobs();
    try {
      const path = `${fileSystem.dataDirectory}/${entry.audioPath}`;
      return {transcriptStatus: 'done', text: await createTranscript(dependencies, path)};
    } catch {
      return {transcriptStatus: 'failed'};
    }
  }

  async function runJob(job: VoiceJob): Promise<void> {
    const {entryId, attemptCount} = job;
    try {
      const entry = await log.readEntry(entryId);
      if (entry?.transcriptStatus === 'pending') {
        const changes = await transcribeEntry(entry, attemptCount);
        await log.updateEntry(entryId, ({isTextEdited, text}) =>
          isTextEdited ? {...changes, text} : changes,
        );
      } else if (!jobs.getJobs('transcription').includes(job)) {
        // A retry replaced the job while the entry was being read.
        return;
      }
      jobs.removeJob(entryId);
      await jobs.saveJobs();
    } catch {
      // A storage error is no attempt: the job waits for the next start.
      jobs.setJob(entryId, 'transcription', attemptCount);
    }
  }

  function startJobs(): void {
    void runExclusive(async () => {
      for (const job of jobs.getJobs('transcription')) {
        if (lifecycle.isForeground()) {
          await runJob(job);
        }
      }
    });
  }

  lifecycle.onForegroundChange(startJobs);
  startJobs();

  return {
    startJobs,
    async retryTranscription(entryId) {
      // The job is stored first, so that a kill leaves no pending entry without one.
      jobs.setJob(entryId, 'transcription');
      await jobs.saveJobs();
      await log.updateEntry(entryId, ({isTextEdited, text}) => ({
        transcriptStatus: 'pending',
        isTextEdited: isTextEdited && text !== undefined,
      }));
      jobs.setJob(entryId, 'transcription');
      startJobs();
    },
  };
}
