/** The bundled Whisper model. The build and the native adapter share this name. */
export const SPEECH_MODEL_FILE_NAME = 'ggml-tiny.bin';

/** Milliseconds from the start of the file. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TranscriptionRequest {
  /** A 16-bit PCM WAV file. */
  path: string;
  range: TimeRange;
  /** A primary language subtag such as `de`, or null to detect the language. */
  language: string | null;
}

export interface Transcription {
  /** The primary subtag of the language that was requested or detected. */
  language: string;
  segments: (TimeRange & {text: string})[];
}

/** Runs on the device and off the JS thread. Rejects when on-device recognition is unavailable. */
export interface Transcriber {
  transcribeFile(request: TranscriptionRequest): Promise<Transcription>;
}
