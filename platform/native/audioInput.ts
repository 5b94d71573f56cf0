import {Platform} from 'react-native';
import {AudioManager, AudioRecorder} from 'react-native-audio-api';
import {
  AUDIO_SAMPLE_RATE,
  type AudioInput,
  type AudioInputOptions,
  type PreferredInput,
} from '../audio';
import NativeDevice from './specs/NativeDevice';

const CHUNK_SAMPLE_COUNT = 1024;

/** Raw values of `AVAudioSession.Port`, which the library reports as a device's category. */
const IOS_PORT_TYPES: Record<PreferredInput, string[]> = {
  builtInMicrophone: ['MicrophoneBuiltIn'],
  cable: ['USBAudio', 'LineIn', 'MicrophoneWired'],
};

async function selectIosInput(preferredInput: PreferredInput): Promise<void> {
  const {availableInputs, currentInputs} = await AudioManager.getDevicesInfo();
  const input = availableInputs.find(({category}) =>
    IOS_PORT_TYPES[preferredInput].includes(category),
  );
  if (!input) {
    return;
  }
  const outputKind = NativeDevice.getAudioRoute().output.kind;
  await AudioManager.setInputDevice(input.id);
  // Leaving an interface's input can take the output off it too, which would end LTC.
  if (NativeDevice.getAudioRoute().output.kind !== outputKind && currentInputs.length > 0) {
    await AudioManager.setInputDevice(currentInputs[0].id);
  }
}

function assertSuccess(result: {status: 'success'} | {status: 'error'; message: string}): void {
  if (result.status === 'error') {
    throw new Error(`the recorder failed to start: ${result.message}`);
  }
}

export async function openInput({
  preferredInput,
  onSamples,
  onError,
}: AudioInputOptions): Promise<AudioInput> {
  // The library cannot select an input on Android.
  if (Platform.OS === 'ios') {
    await Promise.allSettled([selectIosInput(preferredInput)]);
  }
  const recorder = new AudioRecorder();

  async function closeRecorder(): Promise<void> {
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  }

  try {
    recorder.onError(onError);
    assertSuccess(
      recorder.onAudioReady(
        {sampleRate: AUDIO_SAMPLE_RATE, bufferLength: CHUNK_SAMPLE_COUNT, channelCount: 1},
        ({buffer}) => onSamples(buffer.getChannelData(0)),
      ),
    );
    assertSuccess(await recorder.start());
  } catch (error) {
    await closeRecorder();
    throw error;
  }
  return {getLatencyMs: () => NativeDevice.getInputLatencyMs(), close: closeRecorder};
}
