import type { NoticeLink } from '@splitstep/shared/api/noticeLink';
import { router, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useActiveClub, useMyClubs } from '../../hooks/clubs';
import { switchClub } from '../../stores/session';
import { getNoticeRoute } from './noticeRoutes';

/**
 * Returns a function that activates the club of `link` and opens its screen. That function returns
 * false, and opens nothing, if the player is not a member of the club.
 */
export function useOpenNotice(): (link: NoticeLink) => boolean {
  const { t } = useTranslation();
  const activeClub = useActiveClub();
  const { data: clubs = [] } = useMyClubs();
  // Not `router.canDismiss()`, which is false on a screen that a deep link opened at launch.
  const [currentScreen = '(tabs)'] = useSegments();

  return (link) => {
    const club = clubs.find(({ id }) => id === link.clubId);
    if (!club) return false;
    const route = getNoticeRoute(link);
    const isOtherClub = club.id !== activeClub?.id;

    // Navigating to a tab from a stacked screen would push a second tab navigator.
    const opensTab = route.pathname === '/book';
    // Stacked screens show the active club's records. Only the inbox spans all clubs.
    const invalidatesStack = isOtherClub && currentScreen !== 'inbox';
    if (currentScreen !== '(tabs)' && (opensTab || invalidatesStack)) router.dismissAll();

    if (isOtherClub) {
      switchClub(club.id);
      showToast({ message: t('notifications.switchedClub', { club: club.name }) });
    }
    router.navigate(route);
    return true;
  };
}
