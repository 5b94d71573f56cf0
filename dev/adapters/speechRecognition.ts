import type {Transcriber} from '../../platform/transcription';
import type {DevFileSystem} from '../fakes/fileSystem';

/** The part of the Web Speech API in use, which TypeScript's DOM library does not declare. */
interface SpeechRecognition {
  lang: string;
  continuous: boolean;
  processLocally?: boolean;
  onresult(event: {results: SpeechRecognitionResultList}): void;
  onerror(event: {error: string}): void;
  onend(): void;
  start(track: MediaStreamTrack): void;
  stop(): void;
}

/** Allowed for the last result, after the audio has ended. */
const RESULT_TIMEOUT_MS = 10_000;

function createLocalRecognition(language: string): SpeechRecognition {
  const {SpeechRecognition} = window as {SpeechRecognition?: new () => SpeechRecognition};
  const recognition = SpeechRecognition && new SpeechRecognition();
  // A browser without this property would ignore the assignment and send the audio to a server.
  if (recognition?.processLocally === undefined) {
    throw new Error('SpeechRecognition must support processLocally');
  }
  recognition.processLocally = true;
  recognition.continuous = true;
  recognition.lang = language;
  return recognition;
}

/** Plays the file into the browser's on-device recognizer, in real time. It cannot detect the language. */
export function createSpeechRecognitionTranscriber(fileSystem: DevFileSystem): Transcriber {
  return {
    async transcribeFile({path, range, language}) {
      const recognition = createLocalRecognition(language ?? navigator.language);
      const durationMs = range.endMs - range.startMs;
      const context = new AudioContext();
      try {
        const buffer = await context.decodeAudioData((await fileSystem.readBytes(path)).buffer);
        const source = new AudioBufferSourceNode(context, {buffer});
        const destination = new MediaStreamAudioDestinationNode(context);
        source.connect(destination);
        source.onended = () => recognition.stop();
        let text = '';
        recognition.onresult = ({results}) => {
          text = Array.from(results, result => result[0].transcript).join(' ');
        };
        await new Promise<void>((resolve, reject) => {
          recognition.onend = resolve;
          recognition.onerror = ({error}) =>
            error === 'no-speech' ? resolve() : reject(new Error(`recognition failed: ${error}`));
          setTimeout(recognition.onerror, durationMs + RESULT_TIMEOUT_MS, {error: 'timeout'});
          recognition.start(destination.stream.getAudioTracks()[0]);
          source.start(0, range.startMs / 1000, durationMs / 1000);
        });
        return {language: recognition.lang.split('-')[0], segments: [{...range, text}]};
      } finally {
        recognition.stop();
        await context.close();
      }
    },
  };
}
