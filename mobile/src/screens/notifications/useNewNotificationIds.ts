import type { Notification } from '@splitstep/shared/api/types';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useIsInTouch } from '../../hooks/connection';
import { useMarkNotificationsRead } from '../../hooks/notifications';

/**
 * Marks `notifications` as read while the screen is visible. Returns the ids that were unread at
 * any time since it mounted, so that their rows stay highlighted after they are marked.
 */
export function useNewNotificationIds(notifications: Notification[]): string[] {
  const isFocused = useIsFocused();
  const isInTouch = useIsInTouch();
  const { mutate: markReadUpTo } = useMarkNotificationsRead();
  const [newIds, setNewIds] = useState<string[]>([]);

  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (newestUnreadId && isFocused && isInTouch) markReadUpTo(newestUnreadId);
  }, [newestUnreadId, isFocused, isInTouch, markReadUpTo]);

  return newIds;
}
