import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeroCard } from '../../components/HeroCard';
import { ListSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import { useShortDate } from '../../hooks/shortDate';
import { useWallet } from '../../hooks/wallet';
import { PackHistory } from './PackHistory';

export function PackScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const shortDate = useShortDate();
  const today = useFormat().localDate(useNow());
  const wallet = useWallet();
  const pack = wallet.data?.packs.find((one) => one.id === id);
  const isValid = pack !== undefined && pack.expiresAt >= today;
  return (
    <Screen
      title={pack?.name ?? t('packs.title')}
      footer={
        isValid &&
        pack.remaining > 0 && (
          <Button
            label={t('packs.book')}
            onPress={() =>
              router.dismissTo({ pathname: '/book', params: { type: pack.appliesTo } })
            }
          />
        )
      }
    >
      <QueryView query={wallet} skeleton={<ListSkeleton hero />}>
        {() =>
          pack ? (
            <>
              <HeroCard
                overline={t(`common.bookingTypes.${pack.appliesTo}`)}
                title={t('packs.leftOf', { remaining: pack.remaining, sessions: pack.sessions })}
                subtitle={t(isValid ? 'packs.validUntil' : 'packs.expiredOn', {
                  date: shortDate(pack.expiresAt),
                })}
              />
              <PackHistory packId={pack.id} />
            </>
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t('packs.goneTitle')}
              message={t('packs.goneMessage')}
              action={{ label: t('packs.toWallet'), onPress: () => router.dismissTo('/wallet') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
