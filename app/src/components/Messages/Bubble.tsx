import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFacilityTime} from '../../shared/hooks/useFacilityTime';
import type {ShownMessage} from '../../shared/redux/inbox';
import {colors, radius, space} from '../../styles';
import Text from '../common/Text';

export default function Bubble({
  message,
  facilityId,
}: {
  message: ShownMessage;
  facilityId: string;
}) {
  const {t} = useTranslation();
  const {time} = useFacilityTime(facilityId, message.sentAt);
  const own = message.senderRole === 'provider';
  const state = message.pending
    ? t(message.setAside ? 'messages.notSent' : 'messages.pending')
    : time;

  return (
    <View
      accessible
      style={[
        styles.bubble,
        own && styles.own,
        message.setAside && styles.failed,
      ]}>
      <Text
        variant="lead"
        selectable
        color={own ? colors.onPrimary : undefined}>
        {message.text}
      </Text>
      <Text variant="caption" color={own ? colors.onPrimary : undefined}>
        {`${t(`messages.senders.${message.senderRole}`)} · ${state}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.bubble,
    backgroundColor: colors.surface,
  },
  own: {alignSelf: 'flex-end', backgroundColor: colors.primary},
  failed: {backgroundColor: colors.danger},
});
