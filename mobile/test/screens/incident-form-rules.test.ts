import { synchronizeClock } from '@/lib/clock';
import { applyIncidentWrite } from '@/outbox/operations/incidents';
import { findBodyRegion } from '@/screens/incident-wizard/body-regions';
import { changeAnswer, getSectionState } from '@/screens/incident-wizard/form-rules';

const FIRST_AID = {
  key: 'firstAid',
  requiredIf: [{ section: 'classification', field: 'severity', values: ['serious'] }],
  fields: [
    { key: 'status', type: 'choice', isRequired: true },
    {
      key: 'time',
      type: 'time',
      isRequired: true,
      isPrefilled: true,
      shownIf: { section: 'firstAid', field: 'status', values: ['given'] },
    },
  ],
};

function buildIncident(sections, signatures = []) {
  return { authorName: 'André Marais', sections, bodyPoints: [], photos: [], signatures };
}

it.each([
  ['optional', 'while its condition does not hold', {}],
  ['missing', 'once its condition holds', { classification: { severity: 'serious' } }],
  ['complete', 'without the answer to a hidden field', { firstAid: { status: 'none_needed' } }],
  [
    'missing',
    'without the answer to a shown field',
    { classification: { severity: 'serious' }, firstAid: { status: 'given' } },
  ],
])('a section is %s %s', (expectedState, _description, sections) => {
  expect(getSectionState(buildIncident(sections), FIRST_AID)).toBe(expectedState);
});

it('does not accept the author as the witness', () => {
  const section = { key: 'witnesses', fields: [{ key: 'name', type: 'name', isRequired: true, excludesAuthor: true }] };

  expect(getSectionState(buildIncident({ witnesses: { name: 'andre  marais' } }), section)).toBe('missing');
});

it('prefills a field when it appears', () => {
  synchronizeClock(new Date('2027-03-02T08:00:00+02:00'));

  expect(changeAnswer(buildIncident({}), FIRST_AID, 'status', 'given')).toEqual({ status: 'given', time: '08:00' });
});

it('clears the signatures when a change is queued', () => {
  const incident = buildIncident({}, [{ signer: 'teacher' }]);

  expect(applyIncidentWrite(incident, { changes: { bodyPoints: [] } }).signatures).toEqual([]);
});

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
