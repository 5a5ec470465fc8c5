import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BodyPoint, BodyRegion } from '@/api/types';
import { Button } from '@/components/button';
import { SelectField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { Suggestions } from '@/components/form/suggestions';
import { TextField } from '@/components/form/text-field';
import { requestConfirmation } from '@/store/confirmation';

export const MAX_NOTE_LENGTH = 200;

interface BodyPointSheetProps {
  point: BodyPoint;
  pointNumber: number;
  regions: BodyRegion[];
  onSave: (point: BodyPoint) => void;
  /** Undefined for a point that is not saved yet. */
  onDelete?: () => void;
  onClose: () => void;
}

export function BodyPointSheet({
  point,
  pointNumber,
  regions,
  onSave,
  onDelete,
  onClose,
}: BodyPointSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { bodyPart: point.bodyPart, note: point.note } });
  const viewRegions = regions.filter(({ view }) => view === point.view);

  /** Choosing another body part moves the marker there, so the two always agree. */
  function savePoint({ bodyPart, note }: Pick<BodyPoint, 'bodyPart' | 'note'>): void {
    const anchor = viewRegions.find((region) => region.bodyPart === bodyPart)?.anchors[0];
    onSave({ ...point, ...(bodyPart !== point.bodyPart && anchor), bodyPart, note: note.trim() });
  }

  function confirmDeletion(onConfirm: () => void): void {
    requestConfirmation({
      title: t('incidents.bodyMap.deleteTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t('incidents.bodyMap.injury', { pointNumber })}
      subtitle={t(`incidents.bodyMap.figures.${point.view}`)}
      onSubmit={savePoint}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="bodyPart"
        label={t('incidents.bodyMap.bodyPart')}
        options={viewRegions.map(({ bodyPart, label }) => ({ value: bodyPart, label }))}
      />
      <TextField form={form} name="note" label={t('incidents.bodyMap.note')} maxLength={MAX_NOTE_LENGTH} isOptional />
      <Suggestions
        suggestions={Object.values(t('incidents.bodyMap.commonInjuries', { returnObjects: true }))}
        onSelect={(note) => form.setValue('note', note, { shouldDirty: true })}
      />
      {onDelete && (
        <Button
          variant="dangerTonal"
          icon={Trash}
          label={t('common.delete')}
          onPress={() => confirmDeletion(onDelete)}
        />
      )}
    </FormSheet>
  );
}
