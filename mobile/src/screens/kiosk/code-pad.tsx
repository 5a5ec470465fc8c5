import { selectionAsync } from 'expo-haptics';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsLandscapePhone } from '@/components/screen/window-size';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

const TALL_KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['blank', '0', 'delete'],
];
const WIDE_KEY_ROWS = [
  ['1', '2', '3', '4', '5', 'delete'],
  ['6', '7', '8', '9', '0', 'blank'],
];
const IDLE_TIMEOUT_MS = 30_000;

interface CodePadProps {
  digitCount: number;
  isSubmitting: boolean;
  /** Shown until the next digit is entered. */
  errorMessage: string | undefined;
  onComplete: (code: string) => void;
  /** Called when nobody has used the pad for a while. */
  onIdle: () => void;
}

export function CodePad({ digitCount, isSubmitting, errorMessage, onComplete, onIdle }: CodePadProps): ReactNode {
  const { t } = useTranslation();
  const keyRows = useIsLandscapePhone() ? WIDE_KEY_ROWS : TALL_KEY_ROWS;
  const [code, setCode] = useState('');
  const filledCount = isSubmitting ? digitCount : code.length;

  const handleIdle = useEffectEvent(onIdle);
  useEffect(() => {
    const timer = setTimeout(() => handleIdle(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [code]);

  function appendDigit(digit: string): void {
    void selectionAsync();
    const isComplete = code.length + 1 === digitCount;
    setCode(isComplete ? '' : code + digit);
    if (isComplete) onComplete(code + digit);
  }

  function renderKey(key: string): ReactNode {
    if (key === 'blank') return <View key={key} style={styles.cell} />;
    const isDelete = key === 'delete';
    return (
      <Touchable
        key={key}
        aria-label={isDelete ? t('kiosk.deleteDigit') : key}
        disabled={isSubmitting}
        style={[styles.cell, styles.key]}
        onPress={() => (isDelete ? setCode(code.slice(0, -1)) : appendDigit(key))}
      >
        {isDelete ? <Delete size={26} color={colors.text} /> : <Text variant="title">{key}</Text>}
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      <View
        accessible
        role="img"
        aria-label={t('kiosk.digitProgress', { filledCount, digitCount })}
        style={styles.dots}
      >
        {Array.from({ length: digitCount }, (_dot, index) => (
          <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
        ))}
      </View>
      <View aria-live="polite" style={styles.status}>
        {isSubmitting && <ActivityIndicator aria-hidden color={colors.primary} />}
        {errorMessage && code === '' ? (
          <Text role="alert" variant="control" color="error" isCentered>
            {errorMessage}
          </Text>
        ) : null}
      </View>
      {keyRows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, gap: 10 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.card },
  dot: { width: 20, height: 20, borderRadius: radii.round, borderWidth: 2, borderColor: colors.textSecondary },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  status: { minHeight: 20 },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.small },
  cell: { flex: 1, minHeight: sizes.button, alignItems: 'center', justifyContent: 'center' },
  key: { borderRadius: radii.medium, backgroundColor: colors.surface, boxShadow: shadows.control },
});
