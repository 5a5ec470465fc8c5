import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

import { BodyInsetContext, TabBarHeightContext } from './insets';
import { PageBackground } from './page-background';
import { SyncBanner } from './sync-banner';

interface ScreenProps {
  /** Fixed above the body: a header, and any search field or chips. */
  header?: ReactNode;
  /** Fixed below the body: the screen's main action. */
  footer?: ReactNode;
  /** A `ScrollBody`, a `ListBody`, or a `QueryContent` that renders one. */
  children: ReactNode;
  /** Uses the whole width of a tablet instead of a centred column. */
  isFullWidth?: boolean;
}

export function Screen({ header, footer, children, isFullWidth = false }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = insets.bottom + use(TabBarHeightContext);
  return (
    <PageBackground>
      <View style={[styles.content, !isFullWidth && styles.column]}>
        <View style={styles.header}>
          {header}
          <SyncBanner />
        </View>
        <View style={styles.body}>
          <BodyInsetContext value={footer ? 0 : bottomInset}>{children}</BodyInsetContext>
        </View>
        {footer ? <View style={[styles.footer, { paddingBottom: bottomInset + spacing.gap }]}>{footer}</View> : null}
      </View>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: spacing.gap, paddingBottom: spacing.small },
  body: { flex: 1 },
  footer: { gap: spacing.small, paddingHorizontal: spacing.page, paddingTop: spacing.small },
});
