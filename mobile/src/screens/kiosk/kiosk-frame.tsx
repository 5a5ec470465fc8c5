import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/card';
import { DassieIllustration } from '@/components/dassie-illustration';
import { IconTile } from '@/components/icon-tile';
import { PageBackground } from '@/components/screen/page-background';
import { useIsTablet } from '@/components/screen/window-size';
import { Text } from '@/components/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate, getSchoolTime } from '@/lib/clock';
import { radii, spacing } from '@/theme';

interface KioskFrameProps {
  schoolName: string;
  confirmation: ReactNode;
  /** A row of buttons. */
  actions: ReactNode;
  /** The content of the card. */
  children: ReactNode;
}

function KioskHeading({ schoolName }: { schoolName: string }): ReactNode {
  const { formatDate } = useFormatters();
  const isTablet = useIsTablet();
  const now = useCurrentTime(1000);
  const time = getSchoolTime(now);
  const date = formatDate(getSchoolDate(now), 'weekday');
  if (!isTablet) {
    return (
      <View style={styles.line}>
        <View style={styles.fill}>
          <Text role="heading" variant="rowTitle">
            {schoolName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {date}
          </Text>
        </View>
        <Text variant="figure">{time}</Text>
      </View>
    );
  }
  return (
    <>
      <View style={styles.line}>
        <IconTile icon={Sun} tone="warning" />
        <Text role="heading" variant="header">
          {schoolName}
        </Text>
      </View>
      <View style={styles.clock}>
        <Text variant="clock">{time}</Text>
        <Text variant="header" color="textSecondary">
          {date}
        </Text>
      </View>
    </>
  );
}

/** Two columns in landscape, and one in portrait. Only the card scrolls. */
export function KioskFrame({ schoolName, confirmation, actions, children }: KioskFrameProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isLandscape = width > height;
  const heading = <KioskHeading schoolName={schoolName} />;
  const footer = (
    <View style={styles.footer}>
      {isTablet && <DassieIllustration size={150} />}
      <View style={[styles.line, styles.actions]}>{actions}</View>
    </View>
  );
  return (
    <PageBackground>
      <View
        style={[
          styles.fill,
          isLandscape && styles.columns,
          isTablet && styles.tabletPage,
          { marginBottom: insets.bottom },
        ]}
      >
        <View style={isLandscape && styles.summaryColumn}>
          <View style={styles.summary}>
            {isTablet && heading}
            <View style={styles.confirmationSlot}>{confirmation ?? (!isTablet && heading)}</View>
          </View>
          {isLandscape && footer}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
        >
          <Card style={[styles.card, isTablet && styles.tabletCard]}>{children}</Card>
        </ScrollView>
        {!isLandscape && footer}
      </View>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  columns: { flexDirection: 'row' },
  tabletPage: { paddingHorizontal: spacing.page, paddingVertical: spacing.small },
  summaryColumn: { flex: 1, justifyContent: 'space-between' },
  summary: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: spacing.gap },
  clock: { paddingTop: spacing.page, paddingBottom: spacing.gap },
  // Reserves the confirmation's height, so the names do not move under the next person's finger.
  confirmationSlot: { minHeight: 92, justifyContent: 'center' },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.page, paddingVertical: 10 },
  card: { flexGrow: 1 },
  tabletCard: { gap: spacing.card, padding: 24, borderRadius: radii.extraLarge },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.small,
  },
  actions: { flex: 1, justifyContent: 'flex-end' },
});
