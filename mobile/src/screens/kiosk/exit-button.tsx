import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { useExitKiosk } from '@/hooks/use-kiosk';

import { PIN_DIGIT_COUNT } from '../staff/pin-sheet';
import { CodePad } from './code-pad';
import { describeAttemptError } from './describe-attempt-error';
import { KioskAvailability } from './kiosk-notices';

function ExitPad({ onIdle }: { onIdle: () => void }): ReactNode {
  const { t } = useTranslation();
  const exitKiosk = useExitKiosk();
  return (
    <CodePad
      digitCount={PIN_DIGIT_COUNT}
      isSubmitting={exitKiosk.isPending}
      errorMessage={describeAttemptError(exitKiosk.error, t('kiosk.exitMismatch'))}
      onComplete={exitKiosk.mutate}
      onIdle={onIdle}
    />
  );
}

export function ExitButton({ lockedUntil }: { lockedUntil: string | null }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon={Lock} label={t('kiosk.exit')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('kiosk.exit')} subtitle={t('kiosk.exitHint')} onClose={closeSheet}>
          <KioskAvailability lockedUntil={lockedUntil}>
            <ExitPad onIdle={closeSheet} />
          </KioskAvailability>
        </Sheet>
      )}
    </>
  );
}
