import { render } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';

import { EnvironmentContext } from '@/device/environment';
import { keepScreenAwake } from '@/device/native-keep-awake';
import { KioskLayout } from '@/screens/kiosk/kiosk-layout';
import { KioskPickupScreen } from '@/screens/kiosk/kiosk-pickup-screen';
import { confirmVoid } from '@/screens/pickups/confirm-void';
import { useConfirmationStore } from '@/store/confirmation';

jest.mock('expo-router', () => ({ Stack: 'Stack' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('@/lib/navigation', () => ({ navigateBack: jest.fn() }));
jest.mock('@/hooks/use-pickups', () => ({ useScanPickupCodeAtKiosk: () => ({}), useVoidPickupAtKiosk: () => ({}) }));
jest.mock('@/screens/pickups/scan-flow', () => ({ PickupScanFlow: 'PickupScanFlow' }));

function renderLayout() {
  return render(
    <EnvironmentContext value={{ deviceServices: { keepScreenAwake } }}>
      <KioskLayout />
    </EnvironmentContext>,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('keeps the screen on', () => {
  renderLayout();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

it('lets the screen turn off after the exit', () => {
  renderLayout().unmount();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('consumes the back button', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderLayout();

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
});

it('closes the void confirmation when the pickup screen times out', () => {
  render(<KioskPickupScreen />);
  confirmVoid(jest.fn());

  jest.advanceTimersByTime(60_000);

  expect(useConfirmationStore.getState().confirmation).toBeNull();
});
