import { queryClient } from '@/lib/query-client';
import { applyMarks, deriveRegister, getNextMarkedAt } from '@/lib/register';
import { cacheRegisters, getRegisterQueryKey } from '@/lib/register-cache';

const reference = { classId: 'sunbirds', date: '2027-03-03' };

describe('deriveRegister', () => {
  const overview = {
    registers: [{ classId: 'sunbirds', className: 'Sunbirds' }],
    closedDays: [],
    reportedAbsences: [],
  };
  const carli = { id: 'carli', classId: 'sunbirds', enrolmentDate: '2027-03-03' };

  it('lists the children of the class who have started by that date', () => {
    const children = [
      carli,
      { ...carli, id: 'ben', enrolmentDate: '2027-03-04' },
      { ...carli, id: 'neo', classId: 'meerkats' },
    ];

    expect(deriveRegister(overview, children, reference).items).toMatchObject([{ childId: 'carli', status: null }]);
  });

  it('shows an absence that was reported for that date', () => {
    const reportedAbsences = [{ childId: 'carli', date: '2027-03-03', status: 'absent' }];

    expect(deriveRegister({ ...overview, reportedAbsences }, [carli], reference).items[0].status).toBe('absent');
  });
});

it('keeps a later mark from another phone over a pending one', () => {
  const item = { childId: 'carli', status: 'late', markedAt: '2027-03-03T06:30:00.000Z' };
  const mark = { ...reference, childId: 'carli', status: 'absent', markedAt: '2027-03-03T06:00:00.000Z' };

  expect(applyMarks({ ...reference, items: [item] }, [mark], { isPending: true }).items[0]).toBe(item);
});

it('dates a mark after the one that it replaces when the clock is behind', () => {
  const markedAt = getNextMarkedAt({ markedAt: '2027-03-03T06:00:04.000Z' }, new Date('2027-03-03T06:00:00Z'));

  expect(markedAt).toBe('2027-03-03T06:00:04.001Z');
});

describe('a collected child', () => {
  const pickup = { personName: 'Nomsa Zulu', occurredAt: '2027-03-03T10:00:00.000Z' };
  const item = { childId: 'carli', status: 'present', markedAt: '2027-03-03T06:00:00.000Z', pickup };

  it.each([
    ['present', '2027-03-03T11:00:00.000Z', null],
    ['present', '2027-03-03T07:00:00.000Z', pickup],
    ['absent', '2027-03-03T11:00:00.000Z', pickup],
  ])('with a pending status=%s markedAt=%s has pickup=%j', (status, markedAt, expectedPickup) => {
    const mark = { ...reference, childId: 'carli', status, markedAt };

    expect(applyMarks({ ...reference, items: [item] }, [mark], { isPending: true }).items[0].pickup).toBe(
      expectedPickup,
    );
  });

  it('gets a mark dated after the pickup when the clock is behind', () => {
    expect(getNextMarkedAt(item, new Date('2027-03-03T09:59:58Z'))).toBe('2027-03-03T10:00:00.001Z');
  });
});

describe('cacheRegisters', () => {
  const queryKey = getRegisterQueryKey(reference);

  it('keeps a register that changed while the request was in flight', () => {
    queryClient.setQueryData(queryKey, 'marked', { updatedAt: 2000 });

    cacheRegisters([reference], 1000);

    expect(queryClient.getQueryData(queryKey)).toBe('marked');
  });

  it('deletes a register that was cached more than a week ago', () => {
    queryClient.setQueryData(queryKey, 'marked', { updatedAt: Date.parse('2027-03-03') });

    cacheRegisters([], Date.parse('2027-03-11'));

    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });
});
