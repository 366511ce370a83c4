import type {Thread} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFacilityTime} from '../../shared/hooks/useFacilityTime';
import Card from '../common/Card';
import CardTitle from '../common/CardTitle';
import IconLine from '../common/IconLine';
import StatusChip from '../common/StatusChip';

export default function ThreadCard({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {facilityName, time} = useFacilityTime(
    thread.facilityId,
    thread.lastMessageAt,
  );
  const count = thread.unreadForProvider;
  const unread = count > 0 && t('messages.unread', {count});

  return (
    <Card
      label={[thread.subject, facilityName, time, unread]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Thread', {threadId: thread.id})}>
      <CardTitle title={thread.subject}>
        {unread && <StatusChip tone="bad" label={unread} />}
      </CardTitle>
      <IconLine icon="hospital-building" text={`${facilityName} · ${time}`} />
    </Card>
  );
}
