import type {LucideIcon} from 'lucide-react-native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/modals/ConfirmSheet/ConfirmSheet';
import {ListRow} from '../../components/ui/ListRow/ListRow';
import {useSheet} from '../../hooks/useSheet';

interface ConfirmedActionRowProps {
  /** Selects the copy under `settings`. */
  name: 'signOut' | 'deleteAccount' | 'deleteData';
  icon: LucideIcon;
  subtitle?: string;
  danger?: boolean;
  /** Resolves with an error message, or null on success. */
  onConfirm: () => Promise<string | null>;
}

/** A row whose action runs after a confirmation sheet. */
export function ConfirmedActionRow({
  name,
  icon,
  subtitle,
  danger,
  onConfirm,
}: ConfirmedActionRowProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    const message = await onConfirm();
    setIsRunning(false);
    setError(message);
    if (message === null) {
      sheet.close();
    }
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={t(`settings.${name}.action`)}
        subtitle={subtitle}
        danger={danger}
        chevron={false}
        onPress={() => {
          setError(null);
          sheet.open();
        }}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title={t(`settings.${name}.title`)}
        message={t(`settings.${name}.message`)}
        confirmLabel={t(`settings.${name}.confirm`)}
        danger={danger}
        loading={isRunning}
        error={error}
        onConfirm={() => void runAction()}
        onClose={sheet.close}
      />
    </>
  );
}
