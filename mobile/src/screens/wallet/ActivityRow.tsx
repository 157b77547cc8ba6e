import type { CreditEntry } from '@splitstep/shared/api/types';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format';
import { useShortDate } from '../../hooks/shortDate';
import { dotted } from '../../utils/text';
import { usePurchaseWords } from './usePurchaseWords';

export function ActivityRow({ entry }: { entry: CreditEntry }) {
  const format = useFormat();
  const shortDate = useShortDate();
  const words = usePurchaseWords();
  const { amount, purchase, createdAt } = entry;
  return (
    <ListRow
      title={words.entryTitle(entry)}
      subtitle={dotted(shortDate(createdAt), purchase && words.forPlay(purchase))}
      trailing={
        <Text variant="label" weight="bold" color={amount > 0 ? 'primary' : 'text'}>
          {format.moneySigned(amount)}
        </Text>
      }
    />
  );
}
