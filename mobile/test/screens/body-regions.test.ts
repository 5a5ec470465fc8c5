import { findBodyRegion } from '@/screens/incident-wizard/body-regions';

it.each([
  [0.45, 'right_knee'],
  [0.55, 'left_knee'],
  [0.05, undefined],
])('resolves a tap at x=%d to bodyPart=%s', (x, expectedPart) => {
  const form = {
    bodyFigure: { width: 200, height: 360 },
    bodyRegions: [
      { view: 'back', bodyPart: 'left_knee', anchors: [{ x: 0.4, y: 0.74 }] },
      { view: 'front', bodyPart: 'right_knee', anchors: [{ x: 0.4, y: 0.74 }] },
      { view: 'front', bodyPart: 'left_knee', anchors: [{ x: 0.6, y: 0.74 }] },
    ],
  };

  expect(findBodyRegion(form, { view: 'front', x, y: 0.74 })?.bodyPart).toBe(expectedPart);
});
