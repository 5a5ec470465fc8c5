import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, type Tone, tones } from '@/theme';

import { Button, type ButtonAction } from '../button';
import { DassieIllustration } from '../dassie-illustration';
import { Text } from '../text';

interface MessageStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** The illustration with a message: an empty list, an error or a finished task. */
export function MessageState({
  icon: Icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
}: MessageStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <DassieIllustration size={136} />
        <View style={[styles.badge, { backgroundColor: tones[tone].solid }]}>
          <Icon size={22} color={tones[tone].onSolid} />
        </View>
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="header" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    paddingTop: spacing.gap,
    paddingBottom: 2 * spacing.page,
  },
  illustration: {
    width: 184,
    height: 184,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  text: { gap: spacing.small, padding: spacing.gap },
});
