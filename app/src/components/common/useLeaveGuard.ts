import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './Confirmation';

/**
 * Asks before a screen with unsaved work is left. Call the returned function
 * just before leaving on purpose, such as after a save.
 */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({data}) => {
    if (!allowed.current) {
      const discard = await confirm({
        title: t('leave.title'),
        message: t('leave.message'),
        confirm: t('leave.confirm'),
        cancel: t('leave.cancel'),
        danger: true,
      });
      if (!discard) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    allowed.current = true;
  };
}
