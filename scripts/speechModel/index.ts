// The Xcode and Gradle builds run this script and bundle its output. Nothing else needs the model.
import {resolve} from 'node:path';
import {SPEECH_MODEL_FILE_NAME} from '../../platform/transcription';
import {downloadVerifiedFile} from './downloadFile';

const url = `https://huggingface.co/ggerganov/whisper.cpp/resolve/main/${SPEECH_MODEL_FILE_NAME}`;
/** As published by whisper.cpp. */
const expectedSha1 = 'bd577a113a864445d4c299885e0cb97d4ba92b5f';
const outputPath = resolve(__dirname, '../../.cache/speechModel', SPEECH_MODEL_FILE_NAME);

downloadVerifiedFile({url, expectedSha1, outputPath}).catch(error => {
  console.error(`Speech model unavailable. For an offline build, save ${url} as ${outputPath}.`);
  console.error(error);
  process.exitCode = 1;
});
