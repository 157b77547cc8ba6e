export function ActivityScreen() {
  const { t } = useTranslation();
  const query = useCreditEntries();
  return (
    <Screen title={t('wallet.activity.title')} scroll={!query.data}>
      <QueryView query={query} skeleton={<ListSkeleton rows={8} />}>
        {(entries) => (
          <PagedList
            items={entries}
            paging={query}
            renderRow={(entry) => <ActivityRow entry={entry} />}
            empty={<NoActivity />}
            onRefresh={refreshScreen}
          />
        )}
      </QueryView>
    </Screen>
  );
}
