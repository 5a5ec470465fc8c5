import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/form-sheet';
import { useAiFeatures } from '@/hooks/use-ai';
import { useAddObservation } from '@/hooks/use-observations';
import { useTextBackup } from '@/hooks/use-text-backup';
import { useVoiceRecorder } from '@/hooks/use-voice-recorder';
import { showToast } from '@/store/toast';

import { appendTranscript, ObservationField, type ObservationValues } from './observation-field';
import { RecorderPanel } from './recorder-panel';
import { TranscribeButton } from './transcribe-button';

/** `spoken` starts recording as the sheet opens. */
export type ObservationMode = 'typed' | 'spoken';

interface NewObservationSheetProps {
  childId: string;
  childName: string;
  mode: ObservationMode;
  onClose: () => void;
}

export function NewObservationSheet({ childId, childName, mode, onClose }: NewObservationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { canTranscribe } = useAiFeatures();
  const addObservation = useAddObservation(childId, childName);
  const recorder = useVoiceRecorder();
  const form = useForm<ObservationValues>({ defaultValues: { text: '', hasRecording: false } });
  const { phase } = recorder;
  const hasRecording = ['recording', 'stopping', 'recorded'].includes(phase.name);
  useTextBackup(
    `observation/${childId}`,
    () => form.getValues('text'),
    (text) => form.setValue('text', text, { shouldDirty: true }),
  );

  const handleMount = useEffectEvent(() => {
    if (mode === 'spoken') recorder.startRecording();
  });
  useEffect(() => handleMount(), []);

  useEffect(() => {
    form.setValue('hasRecording', hasRecording, { shouldDirty: true });
    form.clearErrors('text');
  }, [form, hasRecording]);

  async function saveObservation(values: ObservationValues): Promise<void> {
    const recording = await recorder.finishRecording();
    if (hasRecording && !recording) throw new Error(`The recorder returned no file in phase=${phase.name}`);
    await addObservation(values.text.trim(), recording);
    showToast(t('observations.savedToast'));
  }

  return (
    <FormSheet
      form={form}
      title={t('observations.new')}
      subtitle={childName}
      onSubmit={saveObservation}
      onClose={onClose}
    >
      <RecorderPanel recorder={recorder} />
      {phase.name === 'recorded' && canTranscribe && (
        <TranscribeButton
          source={{ childId, file: phase.file }}
          onTranscribed={(text) => appendTranscript(form, text)}
        />
      )}
      <ObservationField form={form} hasRecording={hasRecording} />
    </FormSheet>
  );
}
