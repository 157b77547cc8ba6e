import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStage } from '../../hooks/account';
import { refetchInbox } from '../../hooks/notifications';
import { useServices } from '../../hooks/services';
import type { PushMessage } from '../../ports/push';
import { parseNoticeLink } from './noticeRoutes';
import { useOpenNotice } from './useOpenNotice';

/**
 * Opens the screen of a tapped push, or the inbox if it has none. Call it in the root layout: the
 * tap that launched the app is delivered on subscription, and needs a mounted navigator.
 */
export function usePushNavigation() {
  const { push } = useServices();
  const stage = useStage();
  const openNotice = useOpenNotice();

  const handleMessage = useEffectEvent(({ data, opened }: PushMessage) => {
    if (stage !== 'inClub') return;
    void refetchInbox();
    if (!opened) return;

    const link = parseNoticeLink(data);
    const wasOpened = link !== undefined && openNotice(link);
    if (!wasOpened) router.navigate('/inbox');
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
}
