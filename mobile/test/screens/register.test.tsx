import { act, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { usePendingWrites } from '@/hooks/use-outbox';
import { applyMarks } from '@/lib/register';
import { outbox } from '@/outbox/outbox';
import { describeAttendance } from '@/screens/attendance/attendance-status';
import { RegisterList } from '@/screens/register/register-list';

import { renderWithProviders } from '../support/render';

jest.mock('@/api/endpoints/attendance', () => ({ saveMarks: () => new Promise(() => undefined) }));
jest.mock('@/hooks/use-account', () => ({ useIsPrincipal: () => false, useIsReadOnlyPlan: () => false }));
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
jest.mock('@/screens/attendance/attendance-status', () => {
  const actualModule = jest.requireActual('@/screens/attendance/attendance-status');
  return { ...actualModule, describeAttendance: jest.fn(actualModule.describeAttendance) };
});

function buildItem(firstName, overrides = {}) {
  return { childId: firstName, firstName, lastName: 'Botha', status: null, markedAt: null, ...overrides };
}

const register = {
  classId: 'sunbirds',
  date: '2020-03-02',
  items: [buildItem('Ben'), buildItem('Carli'), buildItem('Neo', { status: 'late', time: '08:40' })],
};

function PendingRegister() {
  const marks = usePendingWrites('markAttendance', register.date);
  return <RegisterList register={applyMarks(register, marks, { isPending: true })} isReadOnly={false} />;
}

const pressMark = (name) => userEvent.press(screen.getByRole('radio', { name }));

beforeEach(async () => {
  await act(() => outbox.open(randomUUID()));
  renderWithProviders(<PendingRegister />);
});

it('shows a mark while its request is unanswered', async () => {
  await pressMark('Absent: Ben Botha');

  expect(screen.getByRole('radio', { name: 'Absent: Ben Botha' })).toBeChecked();
});

it('renders only the row that is marked', async () => {
  await pressMark('Absent: Ben Botha');
  describeAttendance.mockClear();

  await pressMark('Present: Carli Botha');

  expect(describeAttendance.mock.calls.map(([, item]) => item.firstName)).toEqual(['Carli']);
});

it('saves the reason that is chosen after a second tap on Absent', async () => {
  await pressMark('Absent: Ben Botha');
  await pressMark('Absent: Ben Botha');

  await pressMark('Sick');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Absent · Sick')).toBeOnTheScreen();
});

it('keeps the arrival time when late is changed to present', async () => {
  await pressMark('Present: Neo Botha');

  expect(screen.getByText('Present 08:40')).toBeOnTheScreen();
});
