import {formatMoment, type Unavailability} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {endEarlyRequest} from '../../services/api/unavailability';
import {useTask} from '../../shared/hooks/useTask';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {requestRecord} from '../../shared/redux/requests';
import {selectHomeZone, selectOnline} from '../../shared/redux/selectors';
import Button from '../common/Button';
import {useConfirm} from '../common/Confirmation';
import ConnectionNotice from '../common/ConnectionNotice';
import DetailRow from '../common/DetailRow';
import IconLine from '../common/IconLine';
import Notice from '../common/Notice';
import Page from '../common/Page';

export default function ActiveEmergency({
  emergency,
}: {
  emergency: Unavailability;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const zone = useAppSelector(selectHomeZone);
  const online = useAppSelector(selectOnline);
  const ending = useTask();

  async function endEarly() {
    const question = {
      title: t('emergency.endTitle'),
      message: t('emergency.endMessage'),
      confirm: t('emergency.endConfirm'),
    };
    if (await confirm(question)) {
      await ending.run(async () => {
        await dispatch(
          requestRecord('unavailability', endEarlyRequest(emergency.id)),
        );
        navigation.goBack();
      });
    }
  }

  return (
    <Page>
      <Notice
        kind="error"
        icon="alarm-light-outline"
        text={t('emergency.active')}
      />
      <DetailRow
        label={t('emergency.from')}
        value={formatMoment(Date.parse(emergency.startAt), zone)}
      />
      <DetailRow
        label={t('emergency.until')}
        value={formatMoment(Date.parse(emergency.endAt), zone)}
      />
      <DetailRow
        label={t('emergency.reason')}
        value={t(`emergency.reasons.${emergency.reasonCategory}`)}
      />
      {emergency.note !== '' && (
        <DetailRow label={t('emergency.note')} value={emergency.note} />
      )}
      <IconLine icon="earth" text={t('emergency.zone', {zone})} />
      <Button
        label={t('resolution.title')}
        onPress={() => navigation.navigate('AffectedBookings')}
      />
      <ConnectionNotice failure={ending.failure} />
      <Button
        danger
        mode="outlined"
        label={t('emergency.end')}
        busy={ending.busy}
        disabled={!online}
        onPress={endEarly}
      />
    </Page>
  );
}
