import {formatMoment, type DeviceSession} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {endSessionRequest} from '../../services/api/auth';
import {useTask} from '../../shared/hooks/useTask';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {ask} from '../../shared/redux/requests';
import {selectHomeZone, selectOnline} from '../../shared/redux/selectors';
import Button from '../common/Button';
import Card from '../common/Card';
import {useConfirm} from '../common/Confirmation';
import IconLine from '../common/IconLine';
import Notice from '../common/Notice';
import Text from '../common/Text';

export default function DeviceCard({
  device,
  onEnded,
}: {
  device: DeviceSession;
  onEnded(): void;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const zone = useAppSelector(selectHomeZone);
  const online = useAppSelector(selectOnline);
  const ending = useTask();
  const name = device.deviceName || t('devices.unnamed');

  async function end() {
    const question = {
      title: t('devices.endTitle'),
      message: t('devices.endMessage', {name}),
      confirm: t('devices.end'),
      danger: true,
    };
    if (await confirm(question)) {
      await ending.run(() =>
        dispatch(ask(endSessionRequest(device.id))).then(onEnded),
      );
    }
  }

  return (
    <Card>
      <Text variant="title">{name}</Text>
      {device.current ? (
        <IconLine icon="cellphone-check" text={t('devices.thisOne')} />
      ) : (
        <>
          <IconLine
            icon="clock-outline"
            text={t('devices.lastUsed', {
              when: formatMoment(Date.parse(device.lastUsedAt), zone),
            })}
          />
          <Notice kind="error" text={ending.failure} />
          <Button
            compact
            danger
            mode="outlined"
            label={t('devices.end')}
            spokenLabel={t('devices.endNamed', {name})}
            busy={ending.busy}
            disabled={!online}
            onPress={end}
          />
        </>
      )}
    </Card>
  );
}
