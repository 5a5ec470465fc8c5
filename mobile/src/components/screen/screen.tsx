import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, sizes, spacing } from '@/theme';

import { BodyInsetContext, TabBarHeightContext } from './insets';
import { SyncBanner } from './sync-banner';

interface ScreenProps {
  /** Fixed above the body: a header, and any search field or chips. */
  header?: ReactNode;
  /** Fixed below the body: the screen's main action. */
  footer?: ReactNode;
  /** A `ScrollBody`, a `ListBody`, or a `QueryContent` that renders one. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = insets.bottom + use(TabBarHeightContext);
  return (
    <LinearGradient
      colors={gradients.page}
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={styles.column}>
        <View style={styles.header}>
          {header}
          <SyncBanner />
        </View>
        <View style={styles.body}>
          <BodyInsetContext value={footer ? 0 : bottomInset}>{children}</BodyInsetContext>
        </View>
        {footer ? <View style={[styles.footer, { paddingBottom: bottomInset + spacing.gap }]}>{footer}</View> : null}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: spacing.gap, paddingBottom: spacing.small },
  body: { flex: 1 },
  footer: { gap: spacing.small, paddingHorizontal: spacing.page, paddingTop: spacing.small },
});
