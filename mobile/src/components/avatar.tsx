import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/names';
import { colors, radii, shadows, type Tone, tones } from '@/theme';

import { AuthenticatedImage } from './authenticated-image';
import { Text } from './text';

const AVATAR_TONES: Tone[] = ['accent', 'primary', 'warning', 'success', 'error'];
const TEXT_VARIANTS = { small: 'control', medium: 'rowTitle', large: 'figure', extraLarge: 'figure' } as const;

/** A name always gets the same tone. */
function getNameTone(name: string): Tone {
  const characterSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[characterSum % AVATAR_TONES.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  /** Covers the initials once it has loaded. */
  photoUrl?: string | null;
  size?: keyof typeof TEXT_VARIANTS;
}

export function Avatar({ name, photoUrl, size = 'small' }: AvatarProps): ReactNode {
  const tone = getNameTone(name);
  return (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor: tones[tone].container }]}>
      <Text variant={TEXT_VARIANTS[size]} color={tone} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
      {photoUrl ? (
        <AuthenticatedImage url={photoUrl} label={name} style={[StyleSheet.absoluteFill, styles.photo]} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, borderColor: colors.surface },
  photo: { borderRadius: radii.round },
  small: { width: 42, height: 42 },
  medium: { width: 48, height: 48, borderWidth: 2 },
  large: { width: 100, height: 100, borderWidth: 3, boxShadow: shadows.control },
  extraLarge: { width: 168, height: 168, borderWidth: 3 },
});
