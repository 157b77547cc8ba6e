import type { NoticeLink } from '@splitstep/shared/api/noticeLink';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useActiveClub, useMyClubs } from '../../hooks/clubs';
import { switchClub } from '../../stores/session';
import { getNoticeRoute } from './noticeRoutes';

export function popToTabs() {
  if (router.canDismiss()) router.dismissAll();
}

/**
 * Returns a function that activates the club of `link` and opens its screen. That function returns
 * false, and opens nothing, if the player is not a member of the club.
 */
export function useOpenNotice(): (link: NoticeLink) => boolean {
  const { t } = useTranslation();
  const activeClub = useActiveClub();
  const { data: clubs = [] } = useMyClubs();

  return (link) => {
    const club = clubs.find(({ id }) => id === link.clubId);
    if (!club) return false;
    if (club.id !== activeClub?.id) {
      switchClub(club.id);
      showToast({ message: t('notifications.switchedClub', { club: club.name }) });
    }

    const route = getNoticeRoute(link);
    // Navigating to a tab from a stacked screen would push a second tab navigator.
    if (route.pathname === '/book') popToTabs();
    router.navigate(route);
    return true;
  };
}
