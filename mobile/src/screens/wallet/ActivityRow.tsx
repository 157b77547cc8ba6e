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
