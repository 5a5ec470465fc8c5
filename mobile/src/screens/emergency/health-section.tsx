import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmergencyProfile } from '@/api/types';
import { CallButton } from '@/components/call-button';
import { RowCard } from '@/components/card';
import { TextField } from '@/components/form/text-field';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { formatPhoneNumber, joinDetails } from '@/lib/text';

import { formatInlinePhone } from './contact-row';
import { DetailsSheet } from './details-sheet';

function HealthSheet({ profile, onClose }: { profile: EmergencyProfile; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const values = {
    allergies: profile.allergies ?? '',
    conditions: profile.conditions ?? '',
    doctorName: profile.doctorName ?? '',
    doctorPhone: formatPhoneNumber(profile.doctorPhone ?? ''),
  };
  return (
    <DetailsSheet childId={profile.id} title={t('emergency.health')} values={values} onClose={onClose}>
      {(form) => (
        <>
          <TextField
            form={form}
            name="allergies"
            nextName="conditions"
            label={t('children.allergies')}
            hint={t('children.allergiesHint')}
            isOptional
          />
          <TextField
            form={form}
            name="conditions"
            label={t('emergency.conditions')}
            placeholder={t('emergency.conditionsPlaceholder')}
            multiline
            isOptional
          />
          <TextField
            form={form}
            name="doctorName"
            nextName="doctorPhone"
            label={t('emergency.doctor')}
            autoCapitalize="words"
            isOptional
          />
          <TextField form={form} name="doctorPhone" label={t('emergency.doctorPhone')} inputMode="tel" isOptional />
        </>
      )}
    </DetailsSheet>
  );
}

export function HealthSection({ profile }: { profile: EmergencyProfile }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { allergies, conditions, doctorName, doctorPhone } = profile;
  const emptyText = t('emergency.noneRecorded');
  return (
    <>
      <SectionHeading
        title={t('emergency.health')}
        action={{ label: t('common.edit'), onPress: () => setIsEditing(true) }}
      />
      <RowCard>
        <Row
          icon={TriangleAlert}
          tone={allergies ? 'error' : 'neutral'}
          title={t('children.allergies')}
          subtitle={allergies ?? emptyText}
        />
        <Row
          icon={HeartPulse}
          tone={conditions ? 'warning' : 'neutral'}
          title={t('emergency.conditions')}
          subtitle={conditions ?? emptyText}
        />
        <Row
          icon={Stethoscope}
          title={t('emergency.doctor')}
          subtitle={joinDetails(doctorName, formatInlinePhone(doctorPhone)) || emptyText}
          accessory={doctorPhone && <CallButton name={doctorName ?? t('emergency.doctor')} phone={doctorPhone} />}
        />
      </RowCard>
      {isEditing && <HealthSheet profile={profile} onClose={() => setIsEditing(false)} />}
    </>
  );
}
