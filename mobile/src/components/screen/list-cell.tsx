import { type ComponentPropsWithRef, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell that ignores a layout event after it is unmounted. FlashList throws on such an event if the list
 * has become shorter: https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
