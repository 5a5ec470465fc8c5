import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from './button';
import { LeadCard } from './card';
import { DassieIllustration } from './dassie-illustration';
import { LeadAction } from './lead-action';
import { useIsNarrowLayout } from './screen/window-size';
import { Text } from './text';

export function IllustratedCard({
  label,
  title,
  action,
  children,
}: {
  label: string;
  title: string;
  action?: ButtonAction;
  children?: ReactNode;
}): ReactNode {
  const isNarrow = useIsNarrowLayout();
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
        <DassieIllustration size={isNarrow ? 72 : 112} />
      </View>
      {action && <LeadAction {...action} />}
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  text: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
