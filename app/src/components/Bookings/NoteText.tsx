import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles';
import Text from '../common/Text';

function NoteText({label, text}: {label: string; text: string}) {
  const {t} = useTranslation();
  return (
    <View style={styles.note}>
      <Text variant="label">{label}</Text>
      <Text selectable color={text ? colors.textStrong : colors.textMuted}>
        {text || t('bookingDetail.noNotes')}
      </Text>
    </View>
  );
}

export default memo(NoteText);

const styles = StyleSheet.create({
  note: {paddingHorizontal: space.xs},
});
