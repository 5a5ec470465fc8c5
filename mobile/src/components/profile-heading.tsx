import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Avatar } from './avatar';
import { Text } from './text';

export function ProfileHeading({
  name,
  details,
  photoUrl,
}: {
  name: string;
  details: string;
  photoUrl?: string | null;
}): ReactNode {
  return (
    <View style={styles.heading}>
      <Avatar name={name} photoUrl={photoUrl} size="large" />
      <Text role="heading" variant="title" isCentered>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', gap: spacing.tiny, paddingBottom: spacing.tiny } });
