import IdCard from 'lucide-react-native/icons/id-card';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/card';
import { IdNumberField } from '@/components/form/contact-fields';
import { TextField } from '@/components/form/text-field';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { QuerySection } from '@/components/states/query-content';
import { useChildRecord } from '@/hooks/use-children';

import { DetailsSheet } from './details-sheet';

function IdentitySheet({ childId, onClose }: { childId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useChildRecord(childId);
  const title = t('emergency.identity');
  if (!query.data) {
    return (
      <Sheet title={title} onClose={onClose}>
        <QuerySection query={query}>{() => null}</QuerySection>
      </Sheet>
    );
  }
  const values = { medicalAid: query.data.medicalAid ?? '', idNumber: query.data.idNumber ?? '' };
  return (
    <DetailsSheet childId={childId} title={title} values={values} onClose={onClose}>
      {(form) => (
        <>
          <TextField
            form={form}
            name="medicalAid"
            nextName="idNumber"
            label={t('children.medicalAid')}
            hint={t('children.medicalAidPlaceholder')}
            autoCorrect={false}
            isOptional
          />
          <IdNumberField form={form} name="idNumber" />
        </>
      )}
    </DetailsSheet>
  );
}

/** The record is requested only when the row is tapped, as each read is audited. */
export function IdentityCard({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowCard>
        <Row
          icon={IdCard}
          tone="accent"
          title={t('emergency.identity')}
          subtitle={t('emergency.identityHint')}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && <IdentitySheet childId={childId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
