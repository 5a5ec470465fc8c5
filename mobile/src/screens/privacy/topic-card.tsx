import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { type IconAppearance, IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

interface TopicCardProps extends IconAppearance {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A paragraph under an icon and a heading, followed by any actions. */
export function TopicCard({ icon, tone, title, message, children }: TopicCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap } });
