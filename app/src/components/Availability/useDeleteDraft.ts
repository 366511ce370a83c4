import {useTranslation} from 'react-i18next';
import {useTask} from '../../shared/hooks/useTask';
import {useAppDispatch} from '../../shared/redux/hooks';
import {deleteDraft} from '../../shared/redux/periodWrites';
import {useConfirm} from '../common/Confirmation';

export function useDeleteDraft(
  draft: Parameters<typeof deleteDraft>[0],
  onDeleted: () => void,
) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {run, ...task} = useTask();

  async function start() {
    const sure = await confirm({
      title: t('period.deleteTitle'),
      message: t('period.deleteMessage'),
      confirm: t('period.delete'),
      danger: true,
    });
    if (sure) {
      await run(() => dispatch(deleteDraft(draft)).then(onDeleted));
    }
  }
  return {...task, start};
}
