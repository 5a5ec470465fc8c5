import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

/** The box alone. The row or `Touchable` around it has `role="checkbox"` and `aria-checked`. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Check size={17} strokeWidth={3} color={colors.onSolid} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tiny,
    borderWidth: 2,
    borderColor: colors.neutral,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
