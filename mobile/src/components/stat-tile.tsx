import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { type IconAppearance, IconTile } from './icon-tile';
import { SpaceBetween } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface StatTileProps extends IconAppearance {
  value: number | string;
  label: string;
  onPress: () => void;
}

export function StatTile({ icon, tone, value, label, onPress }: StatTileProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value}`} style={styles.fill} onPress={onPress}>
      <Card style={styles.fill}>
        <SpaceBetween>
          <IconTile icon={icon} tone={tone} />
          <Text variant="title">{value}</Text>
        </SpaceBetween>
        <Text variant="control">{label}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
