import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { Text } from '@/components/text';
import { useAccount } from '@/hooks/use-account';
import { useCloseSchool } from '@/hooks/use-school-closing';

import { ArchiveCard } from './archive-card';

const EFFECTS = [
  { name: 'access', icon: Lock, tone: 'warning' },
  { name: 'reopening', icon: RotateCcw, tone: 'primary' },
  { name: 'erasure', icon: TriangleAlert, tone: 'error' },
] as const;

function ConfirmationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const closeSchool = useCloseSchool();
  const form = useForm({ defaultValues: { schoolName: '' } });
  return (
    <FormSheet
      form={form}
      title={t('privacy.closing.confirmTitle')}
      submitLabel={t('privacy.closing.confirm')}
      isDestructive
      onSubmit={({ schoolName }) => closeSchool.mutateAsync(schoolName)}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('privacy.closing.typeName', { schoolName: account?.schoolName })}</Text>
      <TextField
        form={form}
        name="schoolName"
        label={t('settings.schoolName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

export function CloseSchoolScreen(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('privacy.closing.title');
  return (
    <Screen
      header={<Header title={title} />}
      footer={<Button variant="danger" icon={Power} label={title} onPress={() => setIsConfirming(true)} />}
    >
      <ScrollBody>
        <RowCard>
          {EFFECTS.map(({ name, icon, tone }) => (
            <Row
              key={name}
              icon={icon}
              tone={tone}
              title={t(`privacy.closing.effects.${name}.title`)}
              subtitle={t(`privacy.closing.effects.${name}.text`)}
            />
          ))}
        </RowCard>
        <ArchiveCard archiveType="school" path="/school/export" />
      </ScrollBody>
      {isConfirming && <ConfirmationSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
