import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormatters } from '@/hooks/use-language';
import type { ListedObservation } from '@/hooks/use-observations';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme';

import { ObservationSheet } from './observation-sheet';

function ObservationRow({ observation, onPress }: { observation: ListedObservation; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const { text, authorName, createdAt, audioMediaId, isPending } = observation;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Text numberOfLines={6} color={text ? 'text' : 'textSecondary'}>
        {text || t('observations.notTranscribed')}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary">
          {joinDetails(authorName, formatElapsedTime(createdAt))}
        </Text>
        {audioMediaId && <Tag tone="accent" icon={Mic} label={t('observations.recording')} />}
        {isPending && <Tag tone="warning" icon={CloudUpload} label={t('outbox.savedOnPhone')} />}
      </View>
    </Touchable>
  );
}

interface ObservationListProps {
  observations: ListedObservation[];
  childName: string;
  onAdd: () => void;
}

export function ObservationList({ observations, childName, onAdd }: ObservationListProps): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedObservation = observations.find(({ id }) => id === selectedId);
  return (
    <>
      <RowCard>
        {observations.length === 0 && (
          <Row
            icon={NotebookPen}
            tone="neutral"
            title={t('observations.emptyTitle')}
            subtitle={t('observations.emptyMessage')}
            onPress={onAdd}
          />
        )}
        {observations.map((observation) => (
          <ObservationRow
            key={observation.id}
            observation={observation}
            onPress={() => setSelectedId(observation.id)}
          />
        ))}
      </RowCard>
      {selectedObservation && (
        <ObservationSheet
          observation={selectedObservation}
          childName={childName}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: spacing.card },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
});
