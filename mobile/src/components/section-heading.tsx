import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Button, type ButtonAction } from './button';
import { SpaceBetween } from './layout';
import { Text } from './text';

export function SectionHeading({ title, action }: { title: string; action?: ButtonAction }): ReactNode {
  return (
    <View style={styles.heading}>
      <SpaceBetween>
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </SpaceBetween>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the action's touch target extend into the gaps around the heading.
  heading: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.tiny,
    marginBottom: -spacing.gap,
    paddingHorizontal: spacing.tiny,
  },
  // Keeps a title that wraps clear of the card below.
  title: { paddingVertical: spacing.small },
});
