import {useTranslation} from 'react-i18next';
import {useSession} from '../../shared/session/context';
import {useConfirm} from '../common/Confirmation';

/** Signing out wipes the phone, so it asks first when changes are unsent. */
export function useSignOut() {
  const {t} = useTranslation();
  const session = useSession();
  const confirm = useConfirm();

  return async () => {
    const count = await session.countUnsent();
    const question = {
      title: t('signOut.title'),
      message: t('signOut.message', {count}),
      confirm: t('signOut.confirm'),
      cancel: t('signOut.cancel'),
      danger: true,
    };
    if (count === 0 || (await confirm(question))) {
      await session.signOut();
    }
  };
}
