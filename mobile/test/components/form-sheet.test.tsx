import { act, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { BackHandler } from 'react-native';

import { RequestError } from '@/api/request-error';
import { ConfirmationDialog } from '@/components/confirmation-dialog';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';

import { renderWithProviders } from '../support/render';

jest.mock('@/hooks/use-account', () => ({ useIsPrincipal: () => false }));

function NameSheet({ onSubmit = jest.fn(), onClose = jest.fn() }) {
  const form = useForm({ defaultValues: { name: '' } });
  return (
    <>
      <FormSheet form={form} title="Rename" onSubmit={onSubmit} onClose={onClose}>
        <TextField form={form} name="name" label="Name" />
      </FormSheet>
      <ConfirmationDialog />
    </>
  );
}

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

async function submitName(onSubmit) {
  renderWithProviders(<NameSheet onSubmit={onSubmit} />);
  await userEvent.paste(screen.getByLabelText('Name'), 'Aloe');
  await pressSave();
}

it('asks for a required field', async () => {
  renderWithProviders(<NameSheet />);

  await pressSave();

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
});

it('shows a field error from the server at that field', async () => {
  await submitName(() =>
    Promise.reject(new RequestError('VALIDATION_FAILED', 400, { fields: [{ path: 'name', code: 'too_long' }] })),
  );

  expect(screen.getByText('This is too long. Please shorten it.')).toBeOnTheScreen();
});

it('keeps the input when saving fails', async () => {
  await submitName(() => Promise.reject(new RequestError('NETWORK_ERROR')));

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aloe');
});

it('ignores a second press while saving', async () => {
  const onSubmit = jest.fn(() => new Promise(() => undefined));
  await submitName(onSubmit);

  await pressSave();

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('asks before the back button discards typed text', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderWithProviders(<NameSheet />);
  await userEvent.paste(screen.getByLabelText('Name'), 'Aloe');

  act(() => addEventListener.mock.lastCall[1]());

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
