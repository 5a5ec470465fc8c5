import type { BodyPoint, BodyRegion, IncidentForm } from '@/api/types';

/** In the figure's units. A tap that is further from every anchor is beside the body. */
const MAX_ANCHOR_DISTANCE = 26;

/** Returns the region with the anchor nearest to the point. */
export function findBodyRegion(
  { bodyFigure, bodyRegions }: IncidentForm,
  { view, x, y }: Pick<BodyPoint, 'view' | 'x' | 'y'>,
): BodyRegion | undefined {
  if (Math.min(x, y) < 0 || Math.max(x, y) > 1) return undefined;
  const measureDistance = ({ anchors }: BodyRegion): number =>
    Math.min(
      ...anchors.map((anchor) => Math.hypot((anchor.x - x) * bodyFigure.width, (anchor.y - y) * bodyFigure.height)),
    );
  return bodyRegions
    .filter((region) => region.view === view && measureDistance(region) <= MAX_ANCHOR_DISTANCE)
    .sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}
