import { router } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { useFamilyHome } from '@/hooks/use-home';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';
import { colors } from '@/theme';

/** Covers all the guardian's children, so that the choice of child hides no incident. */
export function IncidentsToSignCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const children = useFamilyHome().data?.children ?? [];
  const incidentsToSign = children.flatMap((child) => child.care.incidentsToSign);
  if (incidentsToSign.length === 0) return null;
  return (
    <RowCard style={styles.card}>
      {incidentsToSign.map(({ id, childName, date, typeLabel }) => (
        <Row
          key={id}
          icon={Signature}
          tone="warning"
          title={t('incidents.toSign')}
          subtitle={joinDetails(children.length > 1 && childName, date && formatDate(date, 'dayMonth'), typeLabel)}
          onPress={() => router.push(`/family/incidents/${id}`)}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 1.5, borderColor: colors.highlight } });
