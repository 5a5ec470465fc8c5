import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LeadCard } from './card';
import { DassieIllustration } from './dassie-illustration';
import { Text } from './text';

export function IllustratedCard({
  label,
  title,
  children,
}: {
  label: string;
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <LeadCard>
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="label" color="onSolid">
            {label}
          </Text>
          <Text role="heading" variant="title" color="onSolid">
            {title}
          </Text>
          {children}
        </View>
        <DassieIllustration size={112} />
      </View>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  text: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
