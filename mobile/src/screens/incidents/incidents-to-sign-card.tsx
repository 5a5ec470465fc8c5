import { router } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FamilyChild } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';
import { colors } from '@/theme';

export function IncidentsToSignCard({ child }: { child: FamilyChild }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { incidentsToSign } = child.care;
  if (incidentsToSign.length === 0) return null;
  return (
    <RowCard style={styles.card}>
      {incidentsToSign.map(({ id, date, typeLabel }) => (
        <Row
          key={id}
          icon={Signature}
          tone="warning"
          title={t('incidents.toSign')}
          subtitle={joinDetails(date && formatDate(date, 'weekday'), typeLabel)}
          onPress={() => router.push(`/family/incidents/${id}`)}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 1.5, borderColor: colors.highlight } });
