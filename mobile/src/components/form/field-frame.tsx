import { type ReactNode, type RefCallback, use, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollToViewContext } from '../screen/scroll-body';
import { Text } from '../text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** react-hook-form calls `focus` on this ref for the first invalid field. */
  fieldRef?: RefCallback<{ focus: () => void }>;
  onFocusRequest?: () => void;
}

/** The label, hint and error around a form control. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  fieldRef,
  onFocusRequest,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);

  useImperativeHandle(fieldRef, () => ({
    focus: () => {
      onFocusRequest?.();
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
