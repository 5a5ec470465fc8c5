import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LeadCard } from './card';
import { Text } from './text';

/** A lead card with one figure that is not a share of a total. */
export function LeadFigure({ label, figure, caption }: { label: string; figure: string; caption: string }): ReactNode {
  return (
    <LeadCard>
      <View>
        <Text variant="label" color="onSolid">
          {label}
        </Text>
        <Text variant="figure" color="onSolid">
          {figure}
        </Text>
        <Text variant="caption" color="onSolidSecondary">
          {caption}
        </Text>
      </View>
    </LeadCard>
  );
}
