import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScheduleDay, Shift } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, radii, type Tone, tones } from '@/theme';

/** Shifts that start at or after this time have another colour. */
const LATE_START_TIME = '09:00';

export function getShiftTone({ startTime }: Shift): Tone {
  return startTime < LATE_START_TIME ? 'primary' : 'accent';
}

/** Returns undefined for an ordinary day. */
export function getDayOffAppearance({ isOnLeave }: ScheduleDay, isClosed: boolean): IconAppearance | undefined {
  if (isClosed) return { icon: CalendarOff, tone: 'neutral' };
  return isOnLeave ? { icon: TreePalm, tone: 'warning' } : undefined;
}

interface ScheduleCellProps {
  day: ScheduleDay;
  isClosed: boolean;
  label: string;
  isCompact: boolean;
  onPress?: () => void;
}

export function ScheduleCell({ day, isClosed, label, isCompact, onPress }: ScheduleCellProps): ReactNode {
  const { shift } = day;
  const dayOff = getDayOffAppearance(day, isClosed);
  const tone = shift ? getShiftTone(shift) : dayOff?.tone;
  const Icon = dayOff?.icon ?? (onPress ? Plus : Minus);
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      style={[
        styles.cell,
        tone ? { backgroundColor: tones[tone].container, borderColor: tones[tone].container } : styles.empty,
      ]}
      onPress={onPress}
    >
      {shift ? (
        <Text
          variant="tag"
          color={tone}
          maxFontSizeMultiplier={isCompact ? 1 : 1.3}
          isCentered
        >{`${shift.startTime}\n${shift.endTime}`}</Text>
      ) : (
        <Icon size={18} color={colors[tone ?? 'neutral']} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.inputBorder },
});
