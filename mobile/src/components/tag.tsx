import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/theme';

import { Text } from './text';

export function Tag({ label, tone, icon: Icon }: { label: string; tone: Tone; icon?: LucideIcon }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].container }]}>
      {Icon && (
        <View>
          <Icon size={13} strokeWidth={2.4} color={tones[tone].foreground} />
        </View>
      )}
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.small,
  },
});
