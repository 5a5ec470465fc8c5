import '@/i18n/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { RequestError } from '@/api/request-error';
import { EnvironmentContext } from '@/device/environment';
import { queryClient } from '@/lib/query-client';
import { LogoCard } from '@/screens/settings/logo-card';

import { renderWithProviders } from '../support/render';

jest.mock('@/api/endpoints/media', () => ({ uploadMedia: (_fields, appendFile) => appendFile() }));
jest.mock('@/hooks/use-account', () => ({ useIsPrincipal: () => true }));
jest.mock('@/lib/images', () => ({ pickImage: jest.fn().mockResolvedValueOnce({ uri: 'file:///logo.png' }) }));

it('uploads the same picture again after a network failure', async () => {
  const appendFile = jest.fn().mockRejectedValue(new RequestError('NETWORK_ERROR'));
  renderWithProviders(
    <EnvironmentContext value={{ deviceServices: { appendFile } }}>
      <QueryClientProvider client={queryClient}>
        <LogoCard school={{ logoUrl: null }} />
      </QueryClientProvider>
    </EnvironmentContext>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Choose a picture' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(appendFile).toHaveBeenNthCalledWith(2, undefined, { uri: 'file:///logo.png' }));
});
