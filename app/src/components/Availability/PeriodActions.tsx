import {
  formatDate,
  isOver,
  lastDateOf,
  pendingReplacementOf,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {withdrawPeriodRequest} from '../../services/api/periods';
import {useNow} from '../../shared/hooks/useNow';
import {useTask} from '../../shared/hooks/useTask';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {selectPeriods} from '../../shared/redux/periods';
import {requestRecord} from '../../shared/redux/requests';
import {selectOnline} from '../../shared/redux/selectors';
import Button from '../common/Button';
import {useConfirm} from '../common/Confirmation';
import Notice from '../common/Notice';
import Text from '../common/Text';
import {useDeleteDraft} from './useDeleteDraft';
import {useOpenEditor} from './useOpenEditor';

/** What the period's status allows. */
export default function PeriodActions({period}: {period: ZonedPeriod}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const editor = useOpenEditor();
  const now = useNow();
  const online = useAppSelector(selectOnline);
  const periods = useAppSelector(selectPeriods);
  const deletion = useDeleteDraft({periodId: period.id}, navigation.goBack);
  const withdrawal = useTask();
  const {status} = period;

  async function withdraw() {
    const sure = await confirm({
      title: t('period.withdrawTitle'),
      message: t('period.withdrawMessage'),
      confirm: t('period.withdraw'),
      danger: true,
    });
    if (sure) {
      await withdrawal.run(() =>
        dispatch(requestRecord('periods', withdrawPeriodRequest(period.id))),
      );
    }
  }

  return (
    <>
      <Notice kind="error" text={withdrawal.failure ?? deletion.failure} />
      {status === 'draft' && (
        <>
          <Button
            label={t('period.edit')}
            onPress={() => editor.edit(period)}
          />
          <Button
            danger
            mode="outlined"
            label={t('period.delete')}
            busy={deletion.busy}
            disabled={!online}
            onPress={deletion.start}
          />
        </>
      )}
      {status === 'pending' && (
        <Button
          danger
          mode="outlined"
          label={t('period.withdraw')}
          busy={withdrawal.busy}
          disabled={!online}
          onPress={withdraw}
        />
      )}
      {(status === 'draft' || status === 'pending') && !online && (
        <Text variant="meta" centered>
          {t('common.needsConnection')}
        </Text>
      )}
      {status === 'approved' && (
        <Button
          label={t('period.repeat', {
            date: formatDate(lastDateOf(period), 'short'),
          })}
          onPress={() => editor.repeat(period)}
        />
      )}
      {status === 'approved' &&
        !isOver(period, now) &&
        !pendingReplacementOf(period.id, periods) && (
          <Button
            mode="outlined"
            label={t('period.change')}
            onPress={() => editor.requestChange(period)}
          />
        )}
      {(status === 'rejected' || status === 'withdrawn') && (
        <Button label={t('period.copy')} onPress={() => editor.copy(period)} />
      )}
    </>
  );
}
