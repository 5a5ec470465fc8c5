import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KioskStaffMember } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { useIsTablet } from '@/components/screen/window-size';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, radii, shadows, spacing } from '@/theme';

/** On a tablet, up to this many names fit as large tiles. */
const MAX_TILE_COUNT = 8;

interface NameGridProps {
  staff: KioskStaffMember[];
  onSelect: (member: KioskStaffMember) => void;
}

export function NameGrid({ staff, onSelect }: NameGridProps): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const hasTiles = isTablet && staff.length <= MAX_TILE_COUNT;
  return (
    <>
      <Text variant="rowTitle" isCentered>
        {t('kiosk.tapYourName')}
      </Text>
      <View style={styles.grid}>
        {staff.map((member) => (
          <Touchable
            key={member.id}
            style={[styles.name, isTablet && styles.tabletName, hasTiles && styles.tile]}
            onPress={() => onSelect(member)}
          >
            <Avatar name={member.name} size={hasTiles ? 'medium' : 'small'} />
            <Text variant={hasTiles ? 'header' : 'rowTitle'} isCentered={hasTiles}>
              {member.name}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
  name: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.small,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  tabletName: { width: '49%', padding: spacing.gap },
  tile: { minHeight: 136, flexDirection: 'column', justifyContent: 'center' },
});
