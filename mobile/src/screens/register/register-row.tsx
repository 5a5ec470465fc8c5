import { selectionAsync } from 'expo-haptics';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AttendanceStatus } from '@/api/types';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { markChildren, type RegisterReference } from '@/hooks/use-register';
import { getSchoolDate } from '@/lib/clock';
import { formatFullName } from '@/lib/names';
import type { RegisterEntry } from '@/lib/register';
import { showErrorToast } from '@/store/toast';
import { colors, radii, sizes, spacing, tones } from '@/theme';

import { ATTENDANCE_APPEARANCES, ATTENDANCE_STATUSES, describeAttendance } from '../attendance/attendance-status';
import { ChildThumbnail } from '../children/child-thumbnail';
import { CollectedTag } from '../pickups/collected-tag';
import type { MarkDraft } from './mark-sheet';

interface RegisterRowProps extends RegisterEntry, RegisterReference {
  isReadOnly: boolean;
  onEdit: (draft: MarkDraft) => void;
}

interface StatusButtonsProps {
  name: string;
  selectedStatus: AttendanceStatus | null;
  isReadOnly: boolean;
  onSelect: (status: AttendanceStatus) => void;
}

/** In a narrower window, or with larger text, the name needs the avatar's space. */
const MIN_WIDTH_FOR_AVATAR = 380;

function StatusButtons({ name, selectedStatus, isReadOnly, onSelect }: StatusButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={name} style={styles.buttons}>
      {ATTENDANCE_STATUSES.map((status) => {
        const { icon: Icon, tone } = ATTENDANCE_APPEARANCES[status];
        const isSelected = status === selectedStatus;
        if (isReadOnly && !isSelected) return null;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={`${t(`attendance.statuses.${status}`)}: ${name}`}
            aria-checked={isSelected}
            disabled={isReadOnly}
            style={[styles.button, isSelected && { backgroundColor: tones[tone].solid }]}
            onPress={() => onSelect(status)}
          >
            <Icon size={20} color={isSelected ? tones[tone].onSolid : colors.textSecondary} />
          </Touchable>
        );
      })}
    </View>
  );
}

/** Takes the entry's fields as props, so that `memo` compares their values and a mark renders only its own row. */
export const RegisterRow = memo(function RegisterRow({
  classId,
  date,
  isReadOnly,
  onEdit,
  ...item
}: RegisterRowProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const name = formatFullName(item);

  function selectStatus(status: AttendanceStatus): void {
    void selectionAsync();
    const isRepeatedTap = status === item.status && item.source === 'staff';
    const isTimeUnknown = status === 'late' && date !== getSchoolDate();
    if (isRepeatedTap || isTimeUnknown || item.pickup) onEdit({ item, status });
    else markChildren({ classId, date }, [item], { status }).catch(showErrorToast);
  }

  return (
    <>
      <View style={styles.row}>
        <Touchable style={styles.child} onPress={() => onEdit({ item, status: item.status ?? 'present' })}>
          {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <ChildThumbnail child={item} />}
          <View style={styles.text}>
            <Text variant="rowTitle">{name}</Text>
            <View style={styles.status}>
              <Text variant="caption" color="textSecondary">
                {describeAttendance(t, item)}
              </Text>
              {item.isPending && (
                <View role="img" aria-label={t('outbox.savedOnPhone')}>
                  <CloudUpload size={14} color={colors.warning} />
                </View>
              )}
            </View>
            {item.pickup && <CollectedTag pickup={item.pickup} />}
          </View>
        </Touchable>
        <StatusButtons name={name} selectedStatus={item.status} isReadOnly={isReadOnly} onSelect={selectStatus} />
      </View>
      {item.allergies && (
        <View style={styles.allergies}>
          <Tag tone="error" icon={TriangleAlert} label={item.allergies} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, marginHorizontal: -spacing.tiny },
  child: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 1, paddingLeft: 2 },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  allergies: {
    alignItems: 'flex-start',
    marginHorizontal: -spacing.tiny,
    marginTop: -spacing.tiny,
    paddingBottom: spacing.gap,
  },
  buttons: { flexDirection: 'row', gap: spacing.tiny },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: tones.neutral.container,
  },
});
