import type {Notification} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFacilityTime} from '../../shared/hooks/useFacilityTime';
import {colors, iconSize, radius, space} from '../../styles';
import Card from '../common/Card';
import Icon, {type IconName} from '../common/Icon';
import Text from '../common/Text';
import {useOpenNotification} from './useOpenNotification';

const ICONS: Record<Notification['kind'], IconName> = {
  new_booking: 'calendar-plus',
  booking_changed: 'calendar-edit',
  booking_cancelled: 'calendar-remove',
  period_decided: 'clock-check-outline',
  message: 'message-outline',
  feedback_update: 'comment-alert-outline',
  resolution_decided: 'calendar-check',
};

export default function NotificationCard({
  notification,
}: {
  notification: Notification;
}) {
  const {t} = useTranslation();
  const open = useOpenNotification();
  const {kind, title, body, read, facilityId, createdAt} = notification;
  const {time} = useFacilityTime(facilityId, createdAt);
  const meta = read ? time : `${t('notifications.unread')} · ${time}`;

  return (
    <Card
      label={`${title}, ${body}, ${meta}`}
      onPress={() => open(notification)}
      style={styles.card}>
      <View style={[styles.disc, !read && styles.unread]}>
        <Icon
          name={ICONS[kind]}
          size={iconSize.field}
          color={read ? colors.primary : colors.onPrimary}
        />
      </View>
      <View style={styles.words}>
        <Text variant="caption" color={read ? undefined : colors.primary}>
          {meta}
        </Text>
        <Text variant={read ? 'lead' : 'title'}>{title}</Text>
        <Text color={colors.textLabel}>{body}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  disc: {
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.mint,
  },
  unread: {backgroundColor: colors.primary},
  words: {flex: 1},
});
