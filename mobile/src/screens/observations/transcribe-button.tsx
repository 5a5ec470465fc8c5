import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorBanner } from '@/components/form/error-banner';
import { Text } from '@/components/text';
import { type SpeechSource, useTranscription } from '@/hooks/use-ai';
import { useIsOnline } from '@/store/connection';

/** A new recording is transcribed without a tap while the phone is online. */
export function TranscribeButton({
  source,
  onTranscribed,
}: {
  source: SpeechSource;
  onTranscribed: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const transcription = useTranscription();
  const isNewRecording = 'file' in source;
  const requestTranscript = (): void => transcription.mutate(source, { onSuccess: ({ text }) => onTranscribed(text) });

  const handleMount = useEffectEvent(() => {
    if (isNewRecording && isOnline) requestTranscript();
  });
  useEffect(() => handleMount(), []);

  if (transcription.isSuccess) {
    return (
      <Text variant="caption" color="accent">
        {t('observations.checkTranscript')}
      </Text>
    );
  }
  return (
    <>
      <ErrorBanner error={transcription.error} />
      {isNewRecording && (!isOnline || transcription.isError) && (
        <Text variant="caption" color="textSecondary">
          {t('observations.transcribeLater')}
        </Text>
      )}
      <Button
        variant="tonal"
        icon={Sparkles}
        label={t('observations.transcribe')}
        isLoading={transcription.isPending}
        onPress={requestTranscript}
      />
    </>
  );
}
