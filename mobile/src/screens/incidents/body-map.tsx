import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import type { BodyFigure, BodyPoint, BodyView } from '@/api/types';
import { Text } from '@/components/text';
import { colors, radii, tones } from '@/theme';

const MARKER_SIZE = 26;
const WINDOW_HEIGHT_FRACTION = 0.4;
const MIN_FIGURE_HEIGHT = 290;

/** Seen from the front, the child's right side is on the viewer's left. */
const SIDES_FROM_LEFT = { front: ['right', 'left'], back: ['left', 'right'] } as const;

export function PointMarker({ pointNumber }: { pointNumber: number }): ReactNode {
  return (
    <View style={styles.marker}>
      <Text variant="tag" color="onSolid" maxFontSizeMultiplier={1}>
        {pointNumber}
      </Text>
    </View>
  );
}

function FigureDrawing({ figure, view }: { figure: BodyFigure; view: BodyView }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${figure.width} ${figure.height}`} aria-hidden>
      <G stroke={colors.primary} strokeOpacity={0.45} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
        {figure.outlines.map((outline) => (
          <Path key={outline} d={outline} fill={tones.primary.container} />
        ))}
        <Path d={figure.details[view]} fill="none" />
      </G>
    </Svg>
  );
}

interface BodyMapProps {
  figure: BodyFigure;
  view: BodyView;
  /** The points of both views, which are numbered together. */
  points: BodyPoint[];
  /** Receives fractions of the figure's width and height. */
  onTap?: (position: Pick<BodyPoint, 'x' | 'y'>) => void;
}

/** The markers are views above the SVG, as Android redraws a whole SVG when one of its children changes. */
export function BodyMap({ figure, view, points, onTap }: BodyMapProps): ReactNode {
  const { t } = useTranslation();
  const height = Math.max(MIN_FIGURE_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const width = (height * figure.width) / figure.height;
  const tap = Gesture.Tap()
    .enabled(onTap !== undefined)
    .maxDistance(10)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap?.({ x: x / width, y: y / height }));
  const [leftLabel, rightLabel] = SIDES_FROM_LEFT[view].map((side) => (
    <Text
      key={side}
      variant="caption"
      color="textSecondary"
      isCentered
      maxFontSizeMultiplier={1.2}
      style={styles.sideLabel}
    >
      {t(`incidents.bodyMap.sides.${side}`)}
    </Text>
  ));
  return (
    <View style={styles.row}>
      {leftLabel}
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t(`incidents.bodyMap.figures.${view}`)}
          collapsable={false}
          style={{ width, height }}
        >
          <FigureDrawing figure={figure} view={view} />
          {points.map(
            (point, index) =>
              point.view === view && (
                <View key={index} style={[styles.markerPosition, { left: point.x * width, top: point.y * height }]}>
                  <PointMarker pointNumber={index + 1} />
                </View>
              ),
          )}
        </View>
      </GestureDetector>
      {rightLabel}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  sideLabel: { flexGrow: 1, flexBasis: 0 },
  markerPosition: { position: 'absolute', margin: -MARKER_SIZE / 2, pointerEvents: 'none' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.error,
    boxShadow: `0 0 0 4px ${tones.error.container}`,
  },
});
