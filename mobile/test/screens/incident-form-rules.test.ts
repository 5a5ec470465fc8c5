import { synchronizeClock } from '@/lib/clock';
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

function buildIncident(sections) {
  return { authorName: 'André Marais', sections, bodyPoints: [], photos: [], signatures: [] };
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
