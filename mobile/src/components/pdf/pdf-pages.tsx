import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useBodyPadding } from '../screen/insets';
import { Text } from '../text';
import { PdfPage } from './pdf-page';

/** A screen's body. A page downloads only when it is about to scroll into view. */
export function PdfPages({ pageUrls, header }: { pageUrls: string[]; header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const padding = useBodyPadding();
  return (
    <FlashList
      data={pageUrls}
      keyExtractor={(url) => url}
      renderItem={({ item: url, index }) => (
        <PdfPage key={url} url={url} label={t('reports.page', { pageNumber: index + 1, pageCount: pageUrls.length })} />
      )}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Text variant="caption" color="textSecondary" isCentered>
            {t('reports.zoomHint')}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.gap, paddingBottom: spacing.small } });
