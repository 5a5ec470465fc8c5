import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EmergencyProfile } from '@/api/types';
import { Banner } from '@/components/banner';
import type { ButtonAction } from '@/components/button';
import { RowCard } from '@/components/card';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Row } from '@/components/row';
import { useEmergencyProfile, useSetCustodyNote } from '@/hooks/use-emergency';

export function CustodyNoteBanner({ text, action }: { text: string; action?: ButtonAction }): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="error" icon={Scale} title={t('emergency.custodyNoteForStaff')} message={text} action={action} />;
}

function CustodyNoteSheet({ profile, onClose }: { profile: EmergencyProfile; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const setNote = useSetCustodyNote(profile.id);
  const form = useForm({ defaultValues: { text: profile.custodyNote ?? '' } });
  return (
    <FormSheet
      form={form}
      title={t('emergency.custodyNote')}
      subtitle={t('emergency.custodyNoteEffect')}
      onSubmit={({ text }) => setNote.mutateAsync(text)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        label={t('emergency.custodyNoteLabel')}
        hint={t('emergency.custodyNoteRemoval')}
        multiline
        isOptional
      />
    </FormSheet>
  );
}

/** Renders nothing for a guardian of the child. */
export function CustodyNoteCard({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const profile = useEmergencyProfile(childId).data;
  const [isEditing, setIsEditing] = useState(false);
  if (!profile?.canAccessCustodyNote) return null;
  return (
    <>
      {profile.custodyNote ? (
        <CustodyNoteBanner
          text={profile.custodyNote}
          action={{ label: t('common.edit'), onPress: () => setIsEditing(true) }}
        />
      ) : (
        <RowCard>
          <Row
            icon={Scale}
            tone="neutral"
            title={t('emergency.addCustodyNote')}
            subtitle={t('emergency.custodyNoteHint')}
            onPress={() => setIsEditing(true)}
          />
        </RowCard>
      )}
      {isEditing && <CustodyNoteSheet profile={profile} onClose={() => setIsEditing(false)} />}
    </>
  );
}
