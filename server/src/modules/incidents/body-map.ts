import type { incidents } from '../../i18n/en/incidents.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { BODY_VIEWS, type BodyView, type Language } from '../../lib/enums.ts';
import type { BodyFigure, BodyRegion } from './form-schemas.ts';

const WIDTH = 200;
const HEIGHT = 360;

const BODY_OUTLINE = [
  'M89 66V78Q89 84 80 85Q60 86 54 100L40 138L26 175Q14 181 11 193Q8 207 18 211Q28 214 33 202Q37 193 39 182',
  'L57 147L67 122Q69 150 66 176Q62 200 64 222L67 266Q66 296 73 331Q62 342 62 349Q62 356 70 356H86Q93 356 93 348',
  'L91 330Q95 298 93 266L97 214Q100 208 103 214L107 266Q105 298 109 330',
  'L107 348Q107 356 114 356H130Q138 356 138 349Q138 342 127 331Q134 296 133 266L136 222Q138 200 134 176Q131 150 133 122',
  'L143 147L161 182Q163 193 167 202Q172 214 182 211Q192 207 189 193Q186 181 174 175L160 138L146 100Q140 86 120 85Q111 84 111 78V66Z',
].join('');
const EAR_OUTLINES = 'M70 32C59 29 60 51 72 50ZM130 32C141 29 140 51 128 50Z';
const HEAD_OUTLINE = 'M100 3C120 3 131 17 131 36C131 58 117 73 100 73C83 73 69 58 69 36C69 17 80 3 100 3Z';

/** The app and the PDF both draw this figure. */
export const BODY_FIGURE: BodyFigure = {
  width: WIDTH,
  height: HEIGHT,
  outlines: [BODY_OUTLINE, EAR_OUTLINES, HEAD_OUTLINE],
  details: {
    front:
      'M88 35Q91 38 88 41Q85 38 88 35M112 35Q115 38 112 41Q109 38 112 35M97 47Q100 50 103 47M93 57Q100 60 107 57M99 170H101M74 269Q80 274 86 269M114 269Q120 274 126 269',
    back: 'M100 92V168M88 104Q88 118 78 122M112 104Q112 118 122 122M100 188V204M72 208Q88 217 100 204Q112 217 128 208M75 266H85M115 266H125',
  },
};

interface PartPosition {
  part: keyof typeof incidents.bodyParts;
  y: number;
  /** For a left and a right part: their distance from the centre line. */
  offset?: number;
  /** For a wide central part: the distance of its two further anchors from the centre line. */
  spread?: number;
  /** For a part that only one view shows. */
  view?: BodyView;
}

const PART_POSITIONS: PartPosition[] = [
  { part: 'top_of_head', y: 4 },
  { part: 'forehead', y: 21, spread: 16, view: 'front' },
  { part: 'back_of_head', y: 42, spread: 16, view: 'back' },
  { part: 'eye', y: 37, offset: 12, view: 'front' },
  { part: 'ear', y: 40, offset: 34 },
  { part: 'nose', y: 46, view: 'front' },
  { part: 'cheek', y: 53, offset: 19, view: 'front' },
  { part: 'mouth', y: 58, view: 'front' },
  { part: 'chin', y: 69, view: 'front' },
  { part: 'neck', y: 80 },
  { part: 'shoulder', y: 95, offset: 35 },
  { part: 'chest', y: 116, spread: 20, view: 'front' },
  { part: 'upper_back', y: 116, spread: 20, view: 'back' },
  { part: 'stomach', y: 158, spread: 22, view: 'front' },
  { part: 'lower_back', y: 158, spread: 22, view: 'back' },
  { part: 'upper_arm', y: 120, offset: 44 },
  { part: 'elbow', y: 143, offset: 52 },
  { part: 'forearm', y: 162, offset: 60 },
  { part: 'wrist', y: 178, offset: 67 },
  { part: 'hand', y: 196, offset: 77 },
  { part: 'hip', y: 192, offset: 26, view: 'front' },
  { part: 'groin', y: 200, view: 'front' },
  { part: 'buttock', y: 197, offset: 17, view: 'back' },
  { part: 'thigh', y: 233, offset: 19 },
  { part: 'knee', y: 266, offset: 20 },
  { part: 'shin', y: 298, offset: 19, view: 'front' },
  { part: 'calf', y: 298, offset: 19, view: 'back' },
  { part: 'ankle', y: 328, offset: 18 },
  { part: 'foot', y: 347, offset: 22, view: 'front' },
  { part: 'heel', y: 347, offset: 20, view: 'back' },
];

/** Seen from the front, the child's right side is on the viewer's left. */
export const SIDES_FROM_LEFT = { front: ['right', 'left'], back: ['left', 'right'] } as const;

function createRegions({ part, y, offset, spread }: PartPosition, view: BodyView, language: Language): BodyRegion[] {
  const t = getTranslator(language);
  const label = t(`incidents.bodyParts.${part}`);
  const createAnchor = (distance: number): { x: number; y: number } => ({ x: 0.5 + distance / WIDTH, y: y / HEIGHT });
  if (!offset)
    return [{ view, bodyPart: part, label, anchors: (spread ? [0, -spread, spread] : [0]).map(createAnchor) }];
  return SIDES_FROM_LEFT[view].map((side, index) => ({
    view,
    bodyPart: `${side}_${part}`,
    label: t(`incidents.pairedParts.${side}`, { part: label }),
    anchors: [createAnchor(index === 0 ? -offset : offset)],
  }));
}

function listRegions(language: Language): BodyRegion[] {
  return PART_POSITIONS.flatMap((position) =>
    (position.view ? [position.view] : BODY_VIEWS).flatMap((view) => createRegions(position, view, language)),
  );
}

export const BODY_REGIONS: Record<Language, BodyRegion[]> = { en: listRegions('en'), af: listRegions('af') };

export function findBodyRegion(
  point: Pick<BodyRegion, 'view' | 'bodyPart'>,
  language: Language,
): BodyRegion | undefined {
  return BODY_REGIONS[language].find(({ view, bodyPart }) => view === point.view && bodyPart === point.bodyPart);
}
