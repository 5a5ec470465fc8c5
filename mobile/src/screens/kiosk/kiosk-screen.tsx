import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClockConfirmation } from '@/api/types';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { QuerySection } from '@/components/states/query-content';
import { useKioskState } from '@/hooks/use-kiosk';
import { setInterfaceLanguage, useInterfaceLanguage } from '@/hooks/use-language';

import { ClockPanel } from './clock-panel';
import { ConfirmationCard } from './confirmation-card';
import { ExitButton } from './exit-button';
import { KioskFrame } from './kiosk-frame';
import { KioskAvailability, PlanNotice } from './kiosk-notices';

const CONFIRMATION_DURATION_MS = 8000;

function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const otherLanguage = useInterfaceLanguage() === 'en' ? 'af' : 'en';
  return (
    <IconButton
      icon={Languages}
      label={t(`common.languages.${otherLanguage}`)}
      onPress={() => setInterfaceLanguage(otherLanguage)}
    />
  );
}

export function KioskScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useKioskState();
  const lockedUntil = query.data?.lockedUntil ?? null;
  const [confirmation, setConfirmation] = useState<ClockConfirmation | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setConfirmation(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [confirmation]);

  return (
    <KioskFrame
      schoolName={query.data?.schoolName ?? 'Dassie'}
      confirmation={confirmation && <ConfirmationCard confirmation={confirmation} />}
      actions={
        <>
          <View style={styles.scanButton}>
            <Button
              variant="secondary"
              icon={ScanLine}
              label={t('kiosk.scanPickup')}
              onPress={() => router.push('/kiosk/pickup')}
            />
          </View>
          <LanguageButton />
          <ExitButton lockedUntil={lockedUntil} />
        </>
      }
    >
      <KioskAvailability lockedUntil={lockedUntil}>
        <QuerySection query={query} skeleton="list">
          {({ staff, hasProfessionalFeatures }) =>
            hasProfessionalFeatures ? (
              <ClockPanel staff={staff} onConfirmationChange={setConfirmation} />
            ) : (
              <PlanNotice />
            )
          }
        </QuerySection>
      </KioskAvailability>
    </KioskFrame>
  );
}

const styles = StyleSheet.create({ scanButton: { flexShrink: 1 } });
