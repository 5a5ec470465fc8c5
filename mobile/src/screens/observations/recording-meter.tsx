import { type AudioRecorder, useAudioRecorderState } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

import { AudioBar } from './audio-bar';
import { formatSeconds } from './format-seconds';

const MAX_DURATION_SECONDS = 5 * 60;
/** Stopping takes a moment, and the server refuses a recording that exceeds the limit. */
const STOP_MARGIN_SECONDS = 2;
const SILENCE_DECIBELS = -60;
const POLL_INTERVAL_MS = 100;

/** Shows the time and the input level of a recording in progress, and stops it at the limit. */
export function RecordingMeter({
  audioRecorder,
  onStop,
}: {
  audioRecorder: AudioRecorder;
  onStop: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { durationMillis, metering = SILENCE_DECIBELS } = useAudioRecorderState(audioRecorder, POLL_INTERVAL_MS);
  const secondCount = durationMillis / 1000;
  const isAtLimit = secondCount >= MAX_DURATION_SECONDS - STOP_MARGIN_SECONDS;
  // The system pauses a recording when the screen turns off.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const stopRecording = useEffectEvent(onStop);
  useEffect(() => {
    if (isAtLimit) stopRecording();
  }, [isAtLimit]);

  return (
    <AudioBar
      tone="error"
      fraction={1 - metering / SILENCE_DECIBELS}
      timeText={`${formatSeconds(secondCount)} / ${formatSeconds(MAX_DURATION_SECONDS)}`}
      button={<Button variant="dangerTonal" icon={Square} label={t('observations.stop')} onPress={onStop} />}
    />
  );
}
