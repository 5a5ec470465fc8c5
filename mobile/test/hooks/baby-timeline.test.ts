import { selectTimeline } from '@/hooks/use-baby-reports';

jest.mock('expo-router', () => ({}));

const child = { id: 'child', hasPhotoConsent: false };
const feed = { id: 'feed', type: 'feed', time: '07:30' };
const nappy = { id: 'nappy', type: 'nappy', time: '08:00' };

function applyToSubmittedReport(write) {
  const report = { childId: child.id, status: 'submitted', allowedActions: [], entries: [feed] };
  return selectTimeline({ reports: [report], pendingWrites: [{ childId: child.id, ...write }] }, child);
}

it.each([
  ['lists a pending entry by its time', { action: 'add', entry: nappy }, [nappy, feed]],
  ['omits an entry whose deletion is pending', { action: 'delete', entry: feed }, []],
  ['omits a pending entry of another child', { action: 'add', entry: nappy, childId: 'other' }, [feed]],
  ['omits a pending photo without consent', { action: 'add', entry: { ...nappy, type: 'photo' } }, [feed]],
])('%s', (_description, write, expectedEntries) => {
  expect(applyToSubmittedReport(write).entries).toEqual(expectedEntries);
});

it('shows a submitted report as a draft once a write is pending', () => {
  expect(applyToSubmittedReport({ action: 'add', entry: nappy })).toMatchObject({ status: 'draft', canSubmit: true });
});
