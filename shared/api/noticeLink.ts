import type { Notice, Notification } from './types';

/** All that the app needs in order to open a notification's screen. A push carries it as data. */
export interface NoticeLink extends Pick<Notice, 'kind' | 'subjectId' | 'at' | 'sport'> {
  clubId: string;
}

export function linkOf({ club, notice }: Pick<Notification, 'club' | 'notice'>): NoticeLink {
  const { kind, subjectId, at, sport } = notice;
  return { clubId: club.id, kind, subjectId, at, sport };
}
