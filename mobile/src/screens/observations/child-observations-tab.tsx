import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Columns } from '@/components/layout';
import { QuerySection } from '@/components/states/query-content';
import { useObservations, useWithPendingObservations } from '@/hooks/use-observations';
import { formatFullName } from '@/lib/names';

import { NewObservationSheet, type ObservationMode } from './new-observation-sheet';
import { ObservationList } from './observation-list';
import { RecordButton } from './recorder-panel';

export function ChildObservationsTab({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const query = useObservations(child.id);
  const observations = useWithPendingObservations(child.id, query.data);
  const [mode, setMode] = useState<ObservationMode>();
  const childName = formatFullName(child);
  const list = <ObservationList observations={observations} childName={childName} onAdd={() => setMode('typed')} />;
  return (
    <>
      <Card>
        <Columns>
          <RecordButton onPress={() => setMode('spoken')} />
          <Button variant="tonal" icon={PencilLine} label={t('observations.type')} onPress={() => setMode('typed')} />
        </Columns>
      </Card>
      {/* Pending observations show even if the saved ones were never loaded on this phone. */}
      {observations.length > 0 && list}
      <QuerySection query={query}>{() => observations.length === 0 && list}</QuerySection>
      {query.hasNextPage && <Button variant="tonal" label={t('common.showMore')} onPress={query.loadNextPage} />}
      {mode && (
        <NewObservationSheet childId={child.id} childName={childName} mode={mode} onClose={() => setMode(undefined)} />
      )}
    </>
  );
}
