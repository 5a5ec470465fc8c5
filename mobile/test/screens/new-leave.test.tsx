import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { EnvironmentContext } from '@/device/environment';
import { NewLeaveScreen } from '@/screens/leave/new-leave-screen';

import { renderWithProviders } from '../support/render';

jest.mock('@/components/form/form-screen', () => ({ FormScreen: ({ children }) => children }));
jest.mock('@/hooks/use-account', () => ({ useIsPrincipal: () => false, useIsReadOnlyPlan: () => false }));
jest.mock('@/hooks/use-leave', () => ({ useRequestLeave: () => ({}), useLeavePreview: () => ({}) }));

async function pickDate(label, date) {
  await userEvent.press(screen.getByRole('button', { name: new RegExp(label) }));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'confirm', date);
}

beforeEach(() => {
  renderWithProviders(
    <EnvironmentContext value={{ deviceServices: { DateTimePicker: 'DateTimePicker' } }}>
      <NewLeaveScreen />
    </EnvironmentContext>,
  );
});

it('fills an empty last day with the first day', async () => {
  await pickDate('First day', '2027-03-08');

  expect(await screen.findByRole('button', { name: 'Last day: 8 Mar 2027' })).toBeOnTheScreen();
});

it('keeps a last day that is after the first day', async () => {
  await pickDate('Last day', '2027-03-10');

  await pickDate('First day', '2027-03-08');

  expect(await screen.findByRole('button', { name: 'Last day: 10 Mar 2027' })).toBeOnTheScreen();
});
