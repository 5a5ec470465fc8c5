import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type IconAppearance, IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsOnline } from '@/store/connection';
import { spacing } from '@/theme';

interface KioskNoticeProps extends IconAppearance {
  title: string;
  message: string;
  children?: ReactNode;
}

function KioskNotice({ icon, tone, title, message, children }: KioskNoticeProps): ReactNode {
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Text role="alert" variant="header" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {children}
    </View>
  );
}

function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Shows `children` unless the kiosk is locked or offline. */
export function KioskAvailability({
  lockedUntil,
  children,
}: {
  lockedUntil: string | null;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useCurrentTime(1000);
  const lockSecondCount = lockedUntil ? Math.floor((Date.parse(lockedUntil) - now.getTime()) / 1000) : 0;

  if (lockSecondCount > 0) {
    return (
      <KioskNotice icon={Lock} tone="error" title={t('kiosk.lockedTitle')} message={t('kiosk.lockedMessage')}>
        <Text role="timer" variant="figure" color="error" style={styles.countdown}>
          {formatCountdown(lockSecondCount)}
        </Text>
      </KioskNotice>
    );
  }
  if (isOnline) return children;
  return (
    <KioskNotice icon={WifiOff} tone="warning" title={t('kiosk.offlineTitle')} message={t('kiosk.offlineMessage')} />
  );
}

export function PlanNotice(): ReactNode {
  const { t } = useTranslation();
  return <KioskNotice icon={Sparkles} tone="accent" title={t('kiosk.planTitle')} message={t('kiosk.planMessage')} />;
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gap, padding: spacing.gap },
  countdown: { fontVariant: ['tabular-nums'] },
});
