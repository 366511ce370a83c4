import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import Loading from '../../components/common/Loading';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import DeviceCard from '../../components/Profile/DeviceCard';
import {devicesRequest} from '../../services/api/auth';
import {useRemote} from '../../shared/hooks/useRemote';

const DEVICES = devicesRequest();

export default function DevicesScreen() {
  const {t} = useTranslation();
  const {data, failure, reload} = useRemote(DEVICES);
  return (
    <Screen needs="today" title={t('devices.title')}>
      {data ? (
        <Page>
          {data.items.map(device => (
            <DeviceCard key={device.id} device={device} onEnded={reload} />
          ))}
          {data.items.length === 1 && (
            <EmptyState
              icon="shield-check-outline"
              text={t('devices.noOthers')}
            />
          )}
        </Page>
      ) : (
        <Loading failure={failure} onRetry={reload} />
      )}
    </Screen>
  );
}
