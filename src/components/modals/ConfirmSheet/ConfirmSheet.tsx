import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/Button/Button';
import {FieldError} from '../../ui/FieldError/FieldError';
import {BottomSheet} from '../BottomSheet/BottomSheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Draws the confirm button red. */
  danger?: boolean;
  loading?: boolean;
  /** Why the last confirmation failed. */
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  loading,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      subtitle={message}
      onClose={onClose}>
      <FieldError message={error} />
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('ui.cancel')}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
