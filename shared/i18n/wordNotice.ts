import { DateTime } from 'luxon';
import type { Notice, Notification } from '../api/types';
import { formatMoney } from '../utils/money';

type Kind = Notice['kind'];
type Key = `kinds.${Kind}.${'title' | 'body'}` | 'headline' | 'someone' | 'refund';
type Values = Partial<Record<'what' | 'who' | 'when' | 'amount' | 'title' | 'club', string>>;
type Translate = (key: `notices.${Key}`, values: Values) => string;

const WHEN = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
} as const;

/** For these, an `amount` is what the player gets back, and is added as a sentence of its own. */
const REFUNDING: Kind[] = [
  'guestRemoved',
  'bookingCancelled',
  'bookingCancelledByClub',
  'bookingCancelledWithPlan',
  'programCancelled',
  'orderRefunded',
  'paymentRefunded',
];

/** The words of the inbox, of push and of mail. `headline` is the title with the club named. */
export function wordNotice(
  { notice, club, actorName }: Pick<Notification, 'notice' | 'club' | 'actorName'>,
  t: Translate,
  locale: string,
) {
  const { kind, at, amount = 0 } = notice;
  const when = at ? DateTime.fromISO(at, { zone: club.timezone, locale }).toLocaleString(WHEN) : '';
  const values = {
    what: notice.title,
    // An erased player has an empty name.
    who: actorName || t('notices.someone', {}),
    // Engines disagree about which space goes before "PM".
    when: when.replace(/\s/g, ' '),
    amount: formatMoney(amount, club.currency, locale),
  };
  const title = t(`notices.kinds.${kind}.title`, values);
  const sentences = [t(`notices.kinds.${kind}.body`, values)];
  if (amount > 0 && REFUNDING.includes(kind)) sentences.push(t('notices.refund', values));
  return {
    title,
    headline: t('notices.headline', { title, club: club.name }),
    body: sentences.join(' '),
  };
}
