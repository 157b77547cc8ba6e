import type { Order } from '@splitstep/shared/api/types';
import { totalOf } from '@splitstep/shared/rules/cart';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format';
import { countItems } from './stockWords';

export function TotalRow({ lines }: { lines: Order['lines'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      title={t('shop.total')}
      subtitle={countItems(lines)}
      trailing={<Text variant="subtitle">{format.money(totalOf(lines))}</Text>}
    />
  );
}
