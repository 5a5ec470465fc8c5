import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { BackHandler } from 'react-native';

import { useBackButtonSteps } from '@/screens/incident-wizard/use-back-button-steps';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

function pressBackButton({ stepIndex, isFocused }) {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const selectStep = jest.fn();
  useIsFocused.mockReturnValue(isFocused);
  renderHook(() => useBackButtonSteps(stepIndex, selectStep));
  const [, handleBackPress] = addEventListener.mock.lastCall;
  return { isHandled: handleBackPress(), selectedIndex: selectStep.mock.lastCall?.[0] };
}

it('opens the previous step', () => {
  expect(pressBackButton({ stepIndex: 3, isFocused: true })).toEqual({ isHandled: true, selectedIndex: 2 });
});

it('leaves the wizard from the first step', () => {
  expect(pressBackButton({ stepIndex: 0, isFocused: true })).toEqual({ isHandled: false });
});

it('ignores a press on a screen above the wizard', () => {
  expect(pressBackButton({ stepIndex: 3, isFocused: false })).toEqual({ isHandled: false });
});
