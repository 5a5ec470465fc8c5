import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';

import { CodeScanner } from '@/components/code-scanner';
import { EnvironmentContext } from '@/device/environment';
import { nativeScanner } from '@/device/native-scanner';

import { renderWithProviders } from '../support/render';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: 'CameraView' }));

/** Returns the `onScan` callback. */
async function renderScanner({ isFocused = true, permission = { granted: true } } = {}) {
  const onScan = jest.fn();
  useIsFocused.mockReturnValue(isFocused);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
  renderWithProviders(
    <EnvironmentContext value={{ deviceServices: { scanner: nativeScanner } }}>
      <CodeScanner barcodeTypes={['qr']} initialFacing="back" fallbackMessage="Use your PIN." onScan={onScan} />
    </EnvironmentContext>,
  );
  await act(() => Promise.resolve());
  return onScan;
}

it('reports a code once while it stays in view', async () => {
  const onScan = await renderScanner();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: '1001' });

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: '1001' });

  expect(onScan.mock.calls).toEqual([['1001']]);
});

it('mounts no camera under another screen', async () => {
  await renderScanner({ isFocused: false });

  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

it('offers the alternative when the camera fails to start', async () => {
  await renderScanner();

  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError');

  expect(screen.getByText('Use your PIN.')).toBeOnTheScreen();
});

it.each([
  [true, /Allow the camera/],
  [false, /Open Settings/i],
])('after a denial with canAskAgain=%s offers %s', async (canAskAgain, expectedLabel) => {
  await renderScanner({ permission: { granted: false, canAskAgain } });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
