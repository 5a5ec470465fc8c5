import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '@/theme';

import type { ButtonAction } from './button';
import type { IconAppearance } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps extends IconAppearance {
  title?: string;
  message: string;
  action?: ButtonAction;
}

export function Banner({ icon: Icon, tone, title, message, action }: BannerProps): ReactNode {
  const { foreground, container } = tones[tone];
  const content = (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: container }]}
    >
      <Icon size={19} color={foreground} />
      <View style={styles.text}>
        {title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {action && (
          <Text variant="label" color={tone}>
            {action.label}
          </Text>
        )}
      </View>
      {action && <ChevronRight size={19} color={foreground} />}
    </View>
  );
  return action ? <Touchable onPress={action.onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
});
