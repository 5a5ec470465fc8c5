import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClockConfirmation, ClockCredentials, KioskStaffMember } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { CodeScanner } from '@/components/code-scanner';
import { Row } from '@/components/row';
import { useIsNarrowLayout } from '@/components/screen/window-size';
import { useIsLandscapePhone } from '@/components/screen/window-size';
import { SegmentedControl } from '@/components/segmented-control';
import { useSubmitClockEvent } from '@/hooks/use-kiosk';

import { PIN_DIGIT_COUNT } from '../staff/pin-sheet';
import { CodePad } from './code-pad';
import { describeAttemptError } from './describe-attempt-error';
import { NameGrid } from './name-grid';

type ClockMethod = ClockCredentials['method'];

const METHODS = [
  { value: 'pin', icon: KeyRound },
  { value: 'barcode', icon: ScanBarcode },
  { value: 'code', icon: Hash },
] as const;

const TYPED_SECRETS = {
  pin: { fieldName: 'pin', digitCount: PIN_DIGIT_COUNT },
  code: { fieldName: 'dailyCode', digitCount: 6 },
} as const;

interface ClockPanelProps {
  staff: KioskStaffMember[];
  /** Gets null at the start of each attempt, so nobody mistakes the previous person's confirmation for their own. */
  onConfirmationChange: (confirmation: ClockConfirmation | null) => void;
}

export function ClockPanel({ staff, onConfirmationChange }: ClockPanelProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isLandscapePhone = useIsLandscapePhone();
  const submitClockEvent = useSubmitClockEvent();
  const [method, setMethod] = useState<ClockMethod>('pin');
  const [member, setMember] = useState<KioskStaffMember | null>(null);
  const errorMessage = describeAttemptError(submitClockEvent.error, t(`kiosk.mismatches.${method}`));

  function resetPanel(nextMethod = method): void {
    // Resetting a pending mutation would drop its confirmation.
    if (submitClockEvent.isPending) return;
    submitClockEvent.reset();
    setMethod(nextMethod);
    setMember(null);
  }

  function submitCredentials(credentials: Omit<ClockCredentials, 'method'>): void {
    onConfirmationChange(null);
    submitClockEvent.mutate(
      { ...credentials, method },
      {
        onSuccess: (confirmation) => {
          void notificationAsync(NotificationFeedbackType.Success);
          onConfirmationChange(confirmation);
          setMember(null);
        },
        onError: () => void notificationAsync(NotificationFeedbackType.Error),
      },
    );
  }

  return (
    <>
      {!(member && isLandscapePhone) && (
        <SegmentedControl
          label={t('kiosk.method')}
          options={METHODS.map((option) => ({ ...option, label: t(`kiosk.methods.${option.value}`) }))}
          value={method}
          onChange={resetPanel}
        />
      )}
      {method === 'barcode' && (
        <>
          {errorMessage && <Banner tone="error" icon={TriangleAlert} message={errorMessage} />}
          <CodeScanner
            prompt={t(submitClockEvent.isPending ? 'kiosk.checking' : 'kiosk.prompts.barcode')}
            barcodeTypes={['code128']}
            initialFacing="front"
            fallbackMessage={t('kiosk.cameraMessage')}
            isPaused={submitClockEvent.isPending}
            onScan={(barcode) => submitCredentials({ barcode })}
          />
        </>
      )}
      {method !== 'barcode' && !member && <NameGrid staff={staff} onSelect={setMember} />}
      {method !== 'barcode' && member && (
        <>
          <Row
            leading={!isNarrow && <Avatar name={member.name} />}
            title={member.name}
            subtitle={t(`kiosk.prompts.${method}`)}
            accessory={<Button variant="link" label={t('kiosk.notYou')} onPress={resetPanel} />}
          />
          <CodePad
            digitCount={TYPED_SECRETS[method].digitCount}
            isSubmitting={submitClockEvent.isPending}
            errorMessage={errorMessage}
            onComplete={(code) => submitCredentials({ userId: member.id, [TYPED_SECRETS[method].fieldName]: code })}
            onIdle={resetPanel}
          />
        </>
      )}
    </>
  );
}
