/** Stroke paths on a 24-unit grid, after the Lucide icons (ISC licence) that the app shows. */
const ICON_PATHS = {
  check: 'M20 6 9 17 4 12',
  circle: 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0',
  minus: 'M5 12h14',
  sprout:
    'M14 9.536V7a4 4 0 0 1 4-4h1.5a.5 .5 0 0 1 .5 .5V5a4 4 0 0 1-4 4a4 4 0 0 0-4 4c0 2 1 3 1 5a5 5 0 0 1-1 3M4 9a5 5 0 0 1 8 4a5 5 0 0 1-8-4M5 21h14',
  sun: 'M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2v2M12 20v2M2 12h2M20 12h2M4.9 4.9l1.4 1.4M17.7 17.7l1.4 1.4M6.3 17.7l-1.4 1.4M19.1 4.9l-1.4 1.4',
};

export type IconName = keyof typeof ICON_PATHS;

export function drawIcon(
  document: PDFKit.PDFDocument,
  name: IconName,
  { x, y, size, color }: { x: number; y: number; size: number; color: string },
): void {
  document
    .save()
    .translate(x, y)
    .scale(size / 24);
  document.path(ICON_PATHS[name]).lineWidth(2.4).lineCap('round').lineJoin('round').stroke(color);
  document.restore();
}
