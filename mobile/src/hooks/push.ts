import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { api } from '../api/client';
import { myKey, queryClient } from '../api/queryClient';
import { recordPermissionRequest, usePushPermissionStore } from '../stores/pushPermission';
import { useMe } from './account';
import { useUpcomingBookings } from './bookings';
import { uncached } from './reads';
import { useServices } from './services';

const REGISTRATION_RETRY_MS = 30_000;
const deviceTokenKey = [...myKey('settings'), 'deviceToken'];

/** Refetched on each return to the foreground, which detects a change in the system settings. */
function useDeviceToken() {
  const { push } = useServices();
  return useQuery({
    ...uncached,
    queryKey: deviceTokenKey,
    queryFn: () => push.getDeviceToken(),
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

export function usePushPermission(): 'unknown' | 'notRequested' | 'granted' | 'denied' {
  const { data: deviceToken, isSuccess } = useDeviceToken();
  const wasRequested = usePushPermissionStore((state) => state.wasRequested);
  if (!isSuccess) return 'unknown';
  if (deviceToken !== null) return 'granted';
  return wasRequested ? 'denied' : 'notRequested';
}

export function useRequestPushPermission(): () => Promise<void> {
  const { push, crashReporter } = useServices();
  return useCallback(async () => {
    try {
      await push.requestPermission();
      // Reset, not invalidated: the previous null token would read as "denied" during the refetch.
      void queryClient.resetQueries({ queryKey: deviceTokenKey });
      recordPermissionRequest();
    } catch (error) {
      crashReporter.recordError(error);
    }
  }, [push, crashReporter]);
}

/** Requests the permission once per installation, when the player first owns a booking. */
export function usePermissionRequestAfterBooking() {
  const userId = useMe().id;
  const { data: bookings = [] } = useUpcomingBookings();
  const wasRequested = usePushPermissionStore((state) => state.wasRequested);
  const requestPermission = useRequestPushPermission();
  const hasBooked = bookings.some(({ ownerId }) => ownerId === userId);

  useEffect(() => {
    if (hasBooked && !wasRequested) void requestPermission();
  }, [hasBooked, wasRequested, requestPermission]);
}

/** Saves the device token to the session. As a query, it runs once per token and waits offline. */
export function useDeviceRegistration() {
  const { data: deviceToken } = useDeviceToken();
  const devicePlatform = Platform.OS === 'ios' ? 'ios' : 'android';
  useQuery({
    queryKey: [...myKey('settings'), 'deviceRegistration', deviceToken],
    queryFn: deviceToken
      ? () => api('updateNotificationPref', { deviceToken, devicePlatform })
      : skipToken,
    staleTime: 'static',
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && REGISTRATION_RETRY_MS,
  });
}
