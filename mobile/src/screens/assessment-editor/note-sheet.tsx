import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AssessedSkill } from '@/api/types';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';

const MAX_NOTE_LENGTH = 500;

export function NoteSheet({
  skill,
  onSave,
  onClose,
}: {
  skill: AssessedSkill;
  onSave: (note: string | null) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { note: skill.note ?? '' } });
  return (
    <FormSheet
      form={form}
      title={t('assessments.note')}
      subtitle={skill.text}
      onSubmit={({ note }) => onSave(note.trim() || null)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        label={t('assessments.notePrompt')}
        hint={t('assessments.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
