import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export type CellLabels = ReturnType<typeof useCellLabels>;

/** Translated once per grid, rather than once per cell. */
export function useCellLabels() {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      open: t('book.grid.open'),
      current: t('book.grid.current'),
      booking: t('book.grid.booking'),
      program: t('book.grid.program'),
      closure: t('book.grid.closure'),
      tooFar: t('book.grid.tooFar'),
    }),
    [t],
  );
}
