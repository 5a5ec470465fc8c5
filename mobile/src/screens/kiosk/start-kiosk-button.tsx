import Tablet from 'lucide-react-native/icons/tablet';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Text } from '@/components/text';
import { useStartKiosk } from '@/hooks/use-kiosk';
import { useUnsentEntries } from '@/hooks/use-outbox';
import { useStaffProfile } from '@/hooks/use-staff-profile';

import { PinSheet } from '../staff/pin-sheet';

function StartKioskSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const startKiosk = useStartKiosk();
  const unsentCount = useUnsentEntries().length;
  const form = useForm<{ name: string }>({ defaultValues: { name: t('kiosk.defaultName') } });
  return (
    <FormSheet
      form={form}
      title={t('kiosk.useThisDevice')}
      subtitle={t('kiosk.startHint')}
      submitLabel={t('kiosk.start')}
      onSubmit={({ name }) => startKiosk.mutateAsync(name)}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('kiosk.name')} />
      {unsentCount > 0 && <Text color="warning">{t('account.signOutUnsent', { count: unsentCount })}</Text>}
    </FormSheet>
  );
}

/** A principal without a PIN sets one first. */
export function StartKioskButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const profile = useStaffProfile(userId);
  const [isSettingPin, setIsSettingPin] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  return (
    <>
      <Button
        icon={Tablet}
        label={t('kiosk.useThisDevice')}
        isLoading={!profile.data && !profile.error}
        onPress={() => (profile.data?.hasPin === false ? setIsSettingPin(true) : setIsStarting(true))}
      />
      {isSettingPin && (
        <PinSheet
          userId={userId}
          subtitle={t('errors.codes.PIN_REQUIRED')}
          onSaved={() => setIsStarting(true)}
          onClose={() => setIsSettingPin(false)}
        />
      )}
      {isStarting && <StartKioskSheet onClose={() => setIsStarting(false)} />}
    </>
  );
}
