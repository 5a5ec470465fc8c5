import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../button';

/** A scrolling row of texts that fill an input with one tap. */
export function Suggestions({
  suggestions,
  onSelect,
}: {
  suggestions: string[];
  onSelect: (text: string) => void;
}): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {[...new Set(suggestions)].map((text) => (
        <Button key={text} variant="tonal" label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 6 } });
