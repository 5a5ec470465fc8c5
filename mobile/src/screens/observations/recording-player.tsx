import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { type RecordingSource, useRecordingPlayback } from '@/hooks/use-recording-playback';

import { AudioBar } from './audio-bar';
import { formatSeconds } from './format-seconds';

export function RecordingPlayer({ source, accessory }: { source: RecordingSource; accessory?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { status, isLoading, togglePlayback } = useRecordingPlayback(source);
  const { playing, currentTime, duration } = status;
  const isLoaded = duration > 0;
  return (
    <AudioBar
      tone="primary"
      fraction={isLoaded ? currentTime / duration : 0}
      timeText={isLoaded ? `${formatSeconds(currentTime)} / ${formatSeconds(duration)}` : t('observations.recording')}
      button={
        <Button
          variant="tonal"
          icon={playing ? Pause : Play}
          label={t(playing ? 'observations.pause' : 'observations.play')}
          isLoading={isLoading}
          onPress={togglePlayback}
        />
      }
      accessory={accessory}
    />
  );
}
