import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import '../../i18n';
import { showToast } from '../toast';
import { ToastHost } from '../ToastHost';

jest.useFakeTimers();

it('announces a toast to screen readers', async () => {
  render(<ToastHost />);

  await act(async () => showToast({ message: 'Profile saved' }));

  const announce = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });
  expect(announce.mock.lastCall[0]).toBe('Profile saved');
});

it('removes a toast after its timeout', async () => {
  render(<ToastHost />);
  await act(async () => showToast({ message: 'Profile saved' }));
  expect(screen.getByText('Profile saved')).toBeOnTheScreen();

  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.queryByText('Profile saved')).toBeNull();
});

it('replaces a toast with the one that its action shows', async () => {
  render(<ToastHost />);
  const onPress = () => showToast({ message: 'Failed again' });
  await act(async () => showToast({ message: 'Failed', action: { label: 'Retry', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.queryByText('Failed')).toBeNull();
  expect(screen.getByText('Failed again')).toBeOnTheScreen();
});
