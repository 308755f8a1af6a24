import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action, and closes after either answer. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} subtitle={message} onClose={onClose}>
      <Button label={confirmLabel} variant="danger" onPress={handleConfirm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
