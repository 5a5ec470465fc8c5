import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useRef, useState } from 'react';

import type { LocalFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';

/** AAC in m4a at about 240 KB a minute. The low-quality preset records AMR on Android, which the server refuses. */
const SPEECH_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

type RecorderPhase =
  | { name: 'idle' | 'starting' | 'recording' | 'stopping' | 'failed' }
  | { name: 'denied'; canAskAgain: boolean }
  | { name: 'recorded'; file: LocalFile };

export interface VoiceRecorder {
  audioRecorder: AudioRecorder;
  phase: RecorderPhase;
  startRecording: () => void;
  /** Stops a recording in progress, and returns the recorded file if there is one. */
  finishRecording: () => Promise<LocalFile | undefined>;
  discardRecording: () => void;
}

/** The recorded file is deleted when it is discarded or the component unmounts, unless it was moved before. */
export function useVoiceRecorder(): VoiceRecorder {
  const { cachedFiles } = useDeviceServices();
  const [phase, setPhase] = useState<RecorderPhase>({ name: 'idle' });
  // An encoding error, and on Android a failed `stop`, arrive only as a status with `hasError`.
  const audioRecorder = useAudioRecorder(SPEECH_OPTIONS, ({ hasError }) => {
    if (hasError) setPhase({ name: 'failed' });
  });
  const stopResultRef = useRef<Promise<LocalFile | undefined>>(undefined);
  const [fileUri, setFileUri] = useState<string | null>(null);

  useEffect(() => (fileUri ? () => cachedFiles.deleteFile(fileUri) : undefined), [fileUri, cachedFiles]);

  // Android refuses to prepare a recorder that is still prepared, so a retry needs a stopped one.
  useEffect(() => {
    if (phase.name === 'failed' && audioRecorder.getStatus().canRecord) audioRecorder.stop().catch(console.warn);
  }, [phase.name, audioRecorder]);

  /** For example, a phone call holds the microphone. */
  function handleFailure(): undefined {
    setPhase({ name: 'failed' });
  }

  async function openMicrophone(): Promise<void> {
    setPhase({ name: 'starting' });
    const { granted, canAskAgain } = await requestRecordingPermissionsAsync();
    if (!granted) {
      setPhase({ name: 'denied', canAskAgain });
      return;
    }
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // Passing the options again gives each recording a file of its own on iOS.
    await audioRecorder.prepareToRecordAsync(SPEECH_OPTIONS);
    audioRecorder.record();
    setFileUri(audioRecorder.uri);
    setPhase({ name: 'recording' });
  }

  async function closeMicrophone(): Promise<LocalFile> {
    setPhase({ name: 'stopping' });
    await audioRecorder.stop();
    const { uri } = audioRecorder;
    if (!uri) throw new Error('The recorder stopped with uri=null');
    const file = { uri, mimeType: 'audio/mp4' };
    setFileUri(uri);
    setPhase((currentPhase) => (currentPhase.name === 'failed' ? currentPhase : { name: 'recorded', file }));
    return file;
  }

  async function finishRecording(): Promise<LocalFile | undefined> {
    if (phase.name === 'recording') stopResultRef.current = closeMicrophone().catch(handleFailure);
    if (phase.name === 'recording' || phase.name === 'stopping') return stopResultRef.current;
    return phase.name === 'recorded' ? phase.file : undefined;
  }

  function discardRecording(): void {
    setFileUri(null);
    setPhase({ name: 'idle' });
  }

  return {
    audioRecorder,
    phase,
    startRecording: () => void openMicrophone().catch(handleFailure),
    finishRecording,
    discardRecording,
  };
}
