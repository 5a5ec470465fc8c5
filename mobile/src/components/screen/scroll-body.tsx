import { createContext, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import { useBodyPadding } from './insets';
import { KeyboardScrollView } from './keyboard-scroll-view';
import { useRefreshControl } from './use-refresh-control';

/** Scrolls the enclosing `ScrollBody` to one of its descendants. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

export function ScrollBody({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const padding = useBodyPadding();
  const refreshControl = useRefreshControl(onRefresh);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - spacing.page) }),
    );
  }

  return (
    <KeyboardScrollView ref={scrollViewRef} refreshControl={refreshControl} contentContainerStyle={styles.container}>
      <View ref={contentRef} collapsable={false} style={[styles.content, padding]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.gap },
});
