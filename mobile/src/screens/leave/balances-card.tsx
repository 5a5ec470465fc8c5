import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LeaveBalances } from '@/api/types';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Columns } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';

import { LEAVE_TYPE_APPEARANCES, LEAVE_TYPES } from './leave-appearances';

export function BalancesCard({ balances }: { balances: LeaveBalances }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  return (
    <Card>
      <Columns>
        {LEAVE_TYPES.map((type) => (
          <View key={type} accessible style={styles.balance}>
            <IconTile {...LEAVE_TYPE_APPEARANCES[type]} />
            <Text variant="title">{formatDecimal(balances[type])}</Text>
            <Text variant="caption" color="textSecondary" isCentered>
              {t(`leave.shortTypes.${type}`)}
            </Text>
          </View>
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ balance: { alignItems: 'center', gap: 2 } });
