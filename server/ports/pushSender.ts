import type { NoticeLink } from '@splitstep/shared/api/noticeLink';

export const MAX_PUSH_BATCH = 100;

export interface Push {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  data: NoticeLink;
}

/** `dead` is for a token that will never work again. A push that `failed` is tried again. */
export type PushResult = 'sent' | 'dead' | 'failed';

export interface PushSender {
  /** Takes up to `MAX_PUSH_BATCH`, and answers for each in order. Throws if it cannot tell. */
  send(pushes: Push[]): Promise<PushResult[]>;
}
