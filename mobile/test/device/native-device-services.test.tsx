import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeDeviceServices } from '@/device/native-device-services';

import { renderWithProviders } from '../support/render';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const PDF = { content: Uint8Array.from([37, 80, 68, 70]).buffer, fileName: 'Report.pdf', mimeType: 'application/pdf' };

it('keeps a stored token out of device backups', async () => {
  await nativeDeviceServices.secureStorage.setItem('accessToken', 'abc');

  expect(setItemAsync).toHaveBeenCalledWith('accessToken', 'abc', { keychainAccessible: 'thisDeviceOnly' });
});

it('shares a file that holds the downloaded bytes', async () => {
  await nativeDeviceServices.shareFile(PDF);

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('%PDF');
});

it('deletes the copies that were shared', async () => {
  await nativeDeviceServices.shareFile(PDF);

  await nativeDeviceServices.deleteDownloads();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

it('does not treat a dismissed print sheet as an error', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  await expect(nativeDeviceServices.printPdf(PDF)).resolves.toBeUndefined();
});

it('reports a failed print job', async () => {
  printAsync.mockRejectedValueOnce(new Error('No printer'));

  await expect(nativeDeviceServices.printPdf(PDF)).rejects.toThrow('No printer');
});

it.each([
  ['date', '2027-03-02', '2021-07-15'],
  ['time', '08:00', '23:30'],
])('returns the %s that the picker shows', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  renderWithProviders(
    <nativeDeviceServices.DateTimePicker
      mode={mode}
      title="When"
      value={value}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2021, 6, 15, 23, 30));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});
