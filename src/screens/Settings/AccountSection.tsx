import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/layout/Section/Section';
import {FieldError} from '../../components/ui/FieldError/FieldError';
import {ListGroup} from '../../components/ui/ListGroup/ListGroup';
import {ListRow} from '../../components/ui/ListRow/ListRow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {deleteAccount, signOut} from '../../redux/thunks/account';
import {deleteAllData} from '../../redux/thunks/deleteAllData';
import {ConfirmedActionRow} from './ConfirmedActionRow';

export function AccountSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const user = useAppSelector(state => state.account.user);

  const [hasSessionExpired, setHasSessionExpired] = useState(false);

  async function requestAccountDeletion(): Promise<string | null> {
    const result = await dispatch(deleteAccount());
    setHasSessionExpired(!result.ok && result.reason === 'signedOut');
    return result.ok ? null : t('settings.deleteAccount.error');
  }

  return (
    <Section title={t('settings.account')}>
      <ListGroup>
        {user ? (
          <ConfirmedActionRow
            name="signOut"
            icon={LogOut}
            subtitle={user.email}
            onConfirm={() => dispatch(signOut()).then(() => null)}
          />
        ) : (
          <ListRow
            icon={LogIn}
            title={t('settings.signIn.title')}
            subtitle={t('settings.signIn.message')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {user && (
          <ConfirmedActionRow
            danger
            name="deleteAccount"
            icon={UserX}
            onConfirm={requestAccountDeletion}
          />
        )}
        <ConfirmedActionRow
          danger
          name="deleteData"
          icon={Trash2}
          onConfirm={async () => {
            const isDeleted = await dispatch(deleteAllData());
            return isDeleted ? null : t('settings.deleteData.error');
          }}
        />
      </ListGroup>
      {hasSessionExpired && !user && (
        <FieldError message={t('settings.deleteAccount.sessionExpired')} />
      )}
    </Section>
  );
}
