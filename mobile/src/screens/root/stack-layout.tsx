import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { colors } from '@/theme';

export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

export function StackLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
