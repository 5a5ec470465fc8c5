import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { SpaceBetween } from '@/components/layout';
import { BellButton } from '@/components/screen/header';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAccount } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate, getSchoolTime } from '@/lib/clock';
import { getFirstName } from '@/lib/names';

function getDayPeriod(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function GreetingHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  const name = useAccount().data?.name ?? '';
  return (
    <SpaceBetween>
      <Touchable aria-label={t('account.title')} onPress={() => router.push('/account')}>
        <Avatar name={name} size="medium" />
      </Touchable>
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {formatDate(getSchoolDate(now), 'weekday')}
        </Text>
        <Text role="heading" variant="header">
          {t(`home.greetings.${getDayPeriod(getSchoolTime(now))}`, { name: getFirstName(name) })}
        </Text>
      </View>
      <BellButton />
    </SpaceBetween>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
