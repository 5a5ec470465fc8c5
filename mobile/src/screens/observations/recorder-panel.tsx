import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { PermissionBanner } from '@/components/states/permission-banner';
import type { VoiceRecorder } from '@/hooks/use-voice-recorder';
import { requestConfirmation } from '@/store/confirmation';

import { RecordingMeter } from './recording-meter';
import { RecordingPlayer } from './recording-player';

export function RecordButton({ isLoading, onPress }: { isLoading?: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <Button variant="tonal" icon={Mic} label={t('observations.record')} isLoading={isLoading} onPress={onPress} />;
}

export function RecorderPanel({ recorder }: { recorder: VoiceRecorder }): ReactNode {
  const { t } = useTranslation();
  const { phase } = recorder;

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('observations.deleteRecordingTitle'),
      message: t('observations.deleteRecordingMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: recorder.discardRecording,
    });
  }

  if (phase.name === 'recording') {
    return <RecordingMeter audioRecorder={recorder.audioRecorder} onStop={() => void recorder.finishRecording()} />;
  }
  if (phase.name === 'recorded') {
    const deleteButton = (
      <IconButton
        variant="plain"
        tone="error"
        icon={Trash}
        label={t('observations.deleteRecording')}
        onPress={confirmDeletion}
      />
    );
    return <RecordingPlayer source={phase.file} accessory={deleteButton} />;
  }
  return (
    <>
      {phase.name === 'denied' && (
        <PermissionBanner
          icon={MicOff}
          title={t('observations.microphoneDeniedTitle')}
          message={t('observations.microphoneDeniedMessage')}
          canAskAgain={phase.canAskAgain}
        />
      )}
      {phase.name === 'failed' && <Banner tone="error" icon={MicOff} message={t('observations.microphoneFailed')} />}
      <RecordButton
        isLoading={phase.name === 'starting' || phase.name === 'stopping'}
        onPress={recorder.startRecording}
      />
    </>
  );
}
