const SHOWN = 3;

export function RecentActivity() {
  const { t } = useTranslation();
  const query = useCreditEntries();
  const seeAll = {
    label: t('common.seeAll'),
    spokenLabel: t('wallet.activity.seeAll'),
    onPress: () => router.push('/wallet/activity'),
  };
  return (
    <Section title={t('wallet.activity.title')} action={query.data?.[SHOWN] && seeAll}>
      <QueryView query={query} compact>
        {(entries) => (
          <ListCard>
            {entries.length === 0 && <NoActivity compact />}
            {entries.slice(0, SHOWN).map((entry) => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
