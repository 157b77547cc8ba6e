import type { PaymentOption } from '@splitstep/shared/rules/paymentMethods';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import type { RowContent } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormat } from '../../hooks/format';
import { useWallet } from '../../hooks/wallet';
import { QueryView } from '../status/QueryView';
import { DeskCreditNotice } from './DeskCreditNotice';
import { optionKey, type Pay } from './usePay';

function MethodList({ pay, credit }: { pay: Pay; credit: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { bill, options, selected } = pay;
  const missing = bill.amount - credit;

  function describe({ method, pack, usable }: PaymentOption): RowContent {
    if (pack) {
      const subtitle = t('pay.sessionsLeft', { count: pack.remaining });
      return { icon: 'ticket-outline', title: pack.name, subtitle };
    }
    if (method === 'card') {
      return { icon: 'card-outline', title: t('pay.card'), subtitle: format.money(bill.amount) };
    }
    if (method === 'membership') {
      const subtitle = t('pay.includedInPlan');
      return { icon: 'ribbon-outline', title: t('pay.membership'), subtitle };
    }
    const amounts = { amount: format.money(credit), missing: format.money(missing) };
    const subtitle = t(usable ? 'pay.creditAvailable' : 'pay.creditShort', amounts);
    return { icon: 'wallet-outline', title: t('pay.credit'), subtitle };
  }

  if (options.length === 0) return <DeskCreditNotice />;
  return (
    <>
      <ListCard radioGroup={t('pay.payWith')}>
        {options.map((option) => (
          <RadioRow
            key={optionKey(option)}
            {...describe(option)}
            selected={option === selected}
            disabled={option !== selected && (!option.usable || pay.isLocked)}
            onPress={() => pay.select(option)}
          />
        ))}
      </ListCard>
      {!selected && <DeskCreditNotice missing={missing} />}
    </>
  );
}

/** The ways to pay a bill, by the rule that the server enforces. A free one has none to show. */
export function PaymentMethods({ pay }: { pay: Pay }) {
  const { t } = useTranslation();
  const wallet = useWallet();
  if (pay.bill.amount === 0 && !pay.bill.included) return null;
  return (
    <Section title={t('pay.payWith')}>
      <QueryView query={wallet} skeleton={<ListSkeleton rows={2} />} compact>
        {({ credit }) => <MethodList pay={pay} credit={credit} />}
      </QueryView>
    </Section>
  );
}
