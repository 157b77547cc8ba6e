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
