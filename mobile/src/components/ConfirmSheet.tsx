import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  open: boolean;
  title: string;
  message?: string;
  /** What the player should see before deciding, such as a refund. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  disabled,
  error,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      subtitle={message}
      locked={busy}
      footer={
        <>
          {!!error && <Notice tone="danger" message={error} />}
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button
            variant="plain"
            label={cancelLabel ?? t('common.notNow')}
            disabled={busy}
            onPress={sheet.onClose}
          />
        </>
      }
    />
  );
}
