function UseRow({ change, createdAt, purchase }: PackUse) {
  const { t } = useTranslation();
  const shortDate = useShortDate();
  const words = usePurchaseWords();
  const isReturn = change > 0;
  return (
    <ListRow
      title={purchase.label}
      subtitle={dotted(
        t(isReturn ? 'packs.returned' : 'packs.used', { date: shortDate(createdAt) }),
        words.forPlay(purchase),
      )}
      trailing={
        <Text variant="label" weight="bold" color={isReturn ? 'primary' : 'text'}>
          {isReturn ? '+1' : '−1'}
        </Text>
      }
      onPress={() => router.push(`/bookings/${purchase.subjectId}`)}
    />
  );
}

export function PackHistory({ packId }: { packId: string }) {
  const { t } = useTranslation();
  const query = usePackUses(packId);
  return (
    <Section title={t('packs.history')}>
      <QueryView query={query} compact>
        {(uses) => (
          <ListCard>
            {uses.length === 0 && (
              <EmptyState compact icon="ticket-outline" title={t('packs.unusedTitle')} message={t('packs.unusedMessage')} />
            )}
            {uses.map((use) => (
              <UseRow key={use.id} {...use} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
