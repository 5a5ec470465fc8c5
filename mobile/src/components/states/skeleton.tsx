import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Card, RowCard } from '../card';
import { Columns } from '../layout';

const LINE_WIDTHS: DimensionValue[] = ['62%', '50%', '70%', '56%', '66%', '46%'];

function Block({ width, height }: { width?: DimensionValue; height: number }): ReactNode {
  return <View style={[styles.block, { width, height }]} />;
}

function Rows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <RowCard>
      {LINE_WIDTHS.slice(0, rowCount).map((width, index) => (
        <View key={index} style={styles.row}>
          <Block width={42} height={42} />
          <View style={styles.lines}>
            <Block width={width} height={12} />
            <Block width="36%" height={10} />
          </View>
        </View>
      ))}
    </RowCard>
  );
}

const SHAPES = {
  list: <Rows rowCount={6} />,
  section: <Rows rowCount={2} />,
  dashboard: (
    <>
      <Block height={180} />
      <Columns>
        <Block height={104} />
        <Block height={104} />
      </Columns>
      <Rows rowCount={3} />
    </>
  ),
  profile: (
    <>
      <ProfileBlocks />
      <Rows rowCount={3} />
    </>
  ),
  form: (
    <Card>
      {LINE_WIDTHS.map((_width, index) =>
        index % 2 === 0 ? <Block key={index} width="30%" height={12} /> : <Block key={index} height={sizes.button} />,
      )}
    </Card>
  ),
  document: (
    <Card>
      <Block width="50%" height={28} />
      <Block height={72} />
      {[...LINE_WIDTHS, ...LINE_WIDTHS].map((width, index) => (
        <Block key={index} width={width} height={12} />
      ))}
    </Card>
  ),
};

function ProfileBlocks(): ReactNode {
  return (
    <View style={styles.profile}>
      <View style={[styles.block, styles.avatar]} />
      <Block width="50%" height={22} />
      <Block width="65%" height={12} />
    </View>
  );
}

export type SkeletonShape = keyof typeof SHAPES;

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {SHAPES[shape]}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap },
  block: { borderRadius: radii.large, backgroundColor: colors.skeleton },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.gap },
  lines: { flex: 1, gap: spacing.small },
  profile: { alignItems: 'center', gap: spacing.gap },
  avatar: { width: 100, height: 100, borderRadius: radii.round },
});
