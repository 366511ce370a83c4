import {StyleSheet, View} from 'react-native';
import {colors, iconSize, space} from '../../styles';
import Icon, {type IconName} from '../common/Icon';
import Text from '../common/Text';

interface Props {
  icon: IconName;
  heading: string;
  lead: string;
}

/** The picture and words above a password form. */
export default function Intro({icon, heading, lead}: Props) {
  return (
    <View style={styles.intro}>
      <Icon name={icon} size={iconSize.picture} />
      <Text
        variant="display"
        role="heading"
        color={colors.primary}
        centered
        style={styles.line}>
        {heading}
      </Text>
      <Text
        variant="lead"
        color={colors.textMuted}
        centered
        style={styles.line}>
        {lead}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {alignItems: 'center', paddingTop: space.lg, gap: space.xs},
  line: {alignSelf: 'stretch'},
});
