import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { colors, spacing } from '@/theme';

const CODE_SIZE = 200;
/** Four modules of clear space, which a scanner needs around the code. */
const QUIET_ZONE = 32;

export function CodeCard({ qrToken, name, caption }: { qrToken: string; name: string; caption: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('pickupPeople.codeOf', { name })} style={styles.code}>
        <QRCode value={qrToken} size={CODE_SIZE} color={colors.text} backgroundColor={colors.surface} />
      </View>
      <Text role="heading" variant="header" isCentered>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingTop: QUIET_ZONE, paddingBottom: spacing.page, backgroundColor: colors.surface },
  code: { alignSelf: 'center', marginBottom: QUIET_ZONE - spacing.small },
});
