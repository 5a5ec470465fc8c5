import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BodyPoint, BodyView } from '@/api/types';
import { Button } from '@/components/button';
import { Card, RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { getFirstName } from '@/lib/names';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme';

import { BodyMap, PointMarker } from '../incidents/body-map';
import { BodyPointSheet } from './body-point-sheet';
import { findBodyRegion } from './body-regions';
import type { WizardFieldProps } from './types';

const VIEWS: BodyView[] = ['front', 'back'];

export function BodyMapField({ editor, form, field, errorMessage }: WizardFieldProps): ReactNode {
  const { t } = useTranslation();
  const { bodyPoints, childName } = editor.incident;
  const [view, setView] = useState<BodyView>('front');
  const [selection, setSelection] = useState<{ point: BodyPoint; index: number }>();

  function addPoint(point: Pick<BodyPoint, 'x' | 'y' | 'bodyPart'>): void {
    if (bodyPoints.length === field.maximum) showToast(t('incidents.wizard.limitReached', { maximum: field.maximum }));
    else setSelection({ point: { ...point, view, note: '' }, index: bodyPoints.length });
  }

  function handleTap(position: Pick<BodyPoint, 'x' | 'y'>): void {
    const region = findBodyRegion(form, { ...position, view });
    if (!region) return;
    void selectionAsync();
    addPoint({ ...position, bodyPart: region.bodyPart });
  }

  /** Replaces the point at `index` with `points`, which is empty for a deletion. */
  function replacePoint(index: number, points: BodyPoint[]): void {
    editor.editIncident({ bodyPoints: [...bodyPoints.slice(0, index), ...points, ...bodyPoints.slice(index + 1)] });
    setSelection(undefined);
  }

  return (
    <>
      <Card style={styles.card}>
        <SegmentedControl
          label={field.label}
          options={VIEWS.map((value) => ({ value, label: t(`incidents.bodyMap.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <BodyMap figure={form.bodyFigure} view={view} points={bodyPoints} onTap={handleTap} />
        <View>
          <Text
            role={errorMessage ? 'alert' : undefined}
            variant="caption"
            color={errorMessage ? 'error' : 'textSecondary'}
            isCentered
          >
            {t(errorMessage ? 'incidents.bodyMap.missing' : 'incidents.bodyMap.instruction', {
              name: getFirstName(childName),
            })}
          </Text>
          <Button
            variant="link"
            label={t('incidents.bodyMap.chooseFromList')}
            onPress={() => addPoint({ x: 0, y: 0, bodyPart: '' })}
          />
        </View>
      </Card>
      {bodyPoints.length > 0 && (
        <RowCard>
          {bodyPoints.map((point, index) => (
            <Row
              key={index}
              leading={<PointMarker pointNumber={index + 1} />}
              title={form.bodyRegions.find(({ bodyPart }) => bodyPart === point.bodyPart)?.label ?? ''}
              subtitle={point.note}
              onPress={() => setSelection({ point, index })}
            />
          ))}
        </RowCard>
      )}
      {selection && (
        <BodyPointSheet
          point={selection.point}
          pointNumber={selection.index + 1}
          regions={form.bodyRegions}
          onSave={(point) => replacePoint(selection.index, [point])}
          onDelete={selection.index < bodyPoints.length ? () => replacePoint(selection.index, []) : undefined}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.tiny } });
