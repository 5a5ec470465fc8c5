import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClockConfirmation } from '@/api/types';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { getSchoolTime } from '@/lib/clock';
import { joinDetails } from '@/lib/text';
import { colors, radii } from '@/theme';

import { CLOCK_EVENT_APPEARANCES } from '../payroll/clock-event-appearances';

/** Its text is not scaled, as a taller card would move the keys while the next person enters a PIN. */
export function ConfirmationCard({ confirmation }: { confirmation: ClockConfirmation }): ReactNode {
  const { t } = useTranslation();
  const { name, eventType, occurredAt, className } = confirmation;
  const color = colors[CLOCK_EVENT_APPEARANCES[eventType].tone];
  const time = getSchoolTime(new Date(occurredAt));
  return (
    <Card style={[styles.card, { borderColor: color }]}>
      <View style={[styles.icon, { backgroundColor: color }]}>
        <Check size={30} strokeWidth={2.6} color={colors.onSolid} />
      </View>
      <View accessible role="alert" aria-live="assertive" style={styles.text}>
        <Text variant="header" maxFontSizeMultiplier={1}>
          {t(`kiosk.greetings.${eventType}`, { name })}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={1}>
          {joinDetails(t(`payroll.events.${eventType}`, { time }), className)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 2 },
  icon: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  text: { flex: 1 },
});
