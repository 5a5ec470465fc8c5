import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BabyEntry } from '@/api/types';
import { IconTile } from '@/components/icon-tile';
import { PhotoThumbnail } from '@/components/photos/photo-thumbnail';
import { Row, type RowProps } from '@/components/row';
import { useIsNarrowLayout } from '@/components/screen/window-size';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme';

import { ENTRY_APPEARANCES } from './entry-appearances';
import { describeEntry } from './report-text';

interface EntryRowProps extends Pick<RowProps, 'accessory' | 'onPress'> {
  entry: BabyEntry;
  currentTime?: string;
  isPending?: boolean;
}

export function EntryRow({ entry, currentTime, isPending, accessory, onPress }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { title, detail } = describeEntry(t, entry, currentTime);
  const { mediaId, note } = entry.value;
  const leading = (
    <View style={styles.leading}>
      <Text variant="time" color="textSecondary">
        {entry.time}
      </Text>
      {!isNarrow && <IconTile {...ENTRY_APPEARANCES[entry.type]} />}
    </View>
  );
  const thumbnail = mediaId && (
    <View style={styles.thumbnail}>
      <PhotoThumbnail key={mediaId} mediaId={mediaId} caption={note} size={64} />
    </View>
  );
  return (
    <Row
      leading={leading}
      title={title}
      subtitle={joinDetails(detail, note)}
      accessory={thumbnail ?? accessory}
      onPress={onPress}
    >
      {isPending && <Tag tone="warning" icon={CloudUpload} label={t('babyReports.pending')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  thumbnail: { paddingVertical: spacing.small },
});
