import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '@/theme';

export interface IconAppearance {
  icon: LucideIcon;
  tone: Tone;
}

export function IconTile({ icon: Icon, tone, isLarge }: IconAppearance & { isLarge?: boolean }): ReactNode {
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: tones[tone].container }]}>
      <Icon size={isLarge ? 27 : 21} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 42, height: 42, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  large: { width: 60, height: 60, borderRadius: radii.medium },
});
