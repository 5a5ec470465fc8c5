import { act, renderHook } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';

import { useVoiceRecorder } from '@/hooks/use-voice-recorder';

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));
jest.mock('@/device/environment', () => {
  const cachedFiles = { deleteFile: jest.fn() };
  return { useDeviceServices: () => ({ cachedFiles }) };
});

/** Like expo-audio's Android recorder, it cannot be prepared again until it is stopped. */
function mockAudioRecorder() {
  let isPrepared = false;
  const audioRecorder = {
    uri: 'file:///recording.m4a',
    record: jest.fn(),
    getStatus: () => ({ canRecord: isPrepared }),
    async prepareToRecordAsync() {
      if (isPrepared) throw new Error('AudioRecorderAlreadyPreparedException');
      isPrepared = true;
    },
    stop: jest.fn(async () => {
      isPrepared = false;
    }),
  };
  useAudioRecorder.mockReturnValue(audioRecorder);
  return audioRecorder;
}

async function startRecording() {
  const { result } = renderHook(useVoiceRecorder);
  await act(async () => result.current.startRecording());
  return result;
}

let audioRecorder;
beforeEach(() => {
  audioRecorder = mockAudioRecorder();
});

it('reports a permanent denial of the microphone', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  expect((await startRecording()).current.phase).toEqual({ name: 'denied', canAskAgain: false });
});

it('records on a retry after the microphone was in use', async () => {
  audioRecorder.record.mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  const result = await startRecording();

  await act(async () => result.current.startRecording());

  expect(result.current.phase.name).toBe('recording');
});

it('fails if the recorder reports an error after it stopped', async () => {
  const result = await startRecording();
  await act(() => result.current.finishRecording());
  const [, handleStatus] = useAudioRecorder.mock.lastCall;

  act(() => handleStatus({ hasError: true }));

  expect(result.current.phase.name).toBe('failed');
});

it('returns the file to a call made while the recorder stops', async () => {
  let resolveStop;
  audioRecorder.stop.mockReturnValueOnce(new Promise((resolve) => (resolveStop = resolve)));
  const result = await startRecording();
  act(() => void result.current.finishRecording());

  const pendingFile = result.current.finishRecording();
  await act(async () => resolveStop());

  expect(await pendingFile).toMatchObject({ uri: audioRecorder.uri });
});
