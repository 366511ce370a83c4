import type {Profile, VerifiableField} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {colors, iconSize, radius, size, space, tones} from '../../styles';
import BandCard from '../common/BandCard';
import DetailRow from '../common/DetailRow';
import Icon from '../common/Icon';
import IconLine from '../common/IconLine';
import Text from '../common/Text';

export default function ProviderCard({provider, facilities}: Profile) {
  const {t} = useTranslation();
  const markOf = (field: VerifiableField) =>
    provider.verifiedFields.includes(field) && (
      <View accessible role="img" aria-label={t('profile.verified')}>
        <Icon
          name="check-decagram"
          size={iconSize.field}
          color={tones.good.text}
        />
      </View>
    );

  return (
    <BandCard>
      <View style={styles.head}>
        <View style={styles.avatar}>
          <Icon name="stethoscope" />
        </View>
        <Text variant="heading" style={styles.name}>
          {provider.fullName}
        </Text>
        {markOf('fullName')}
      </View>
      <Divider />
      <DetailRow label={t('profile.specialty')} value={provider.specialty}>
        {markOf('specialty')}
      </DetailRow>
      <DetailRow label={t('profile.license')} value={provider.licenseNumber}>
        {markOf('licenseNumber')}
      </DetailRow>
      <DetailRow label={t('profile.phone')} value={provider.phone}>
        {markOf('phone')}
      </DetailRow>
      <DetailRow
        label={t('profile.languages')}
        value={provider.languages.join(', ') || t('profile.none')}>
        {markOf('languages')}
      </DetailRow>
      <DetailRow
        label={t('profile.facilities')}
        value={facilities.map(({name}) => name).join(', ')}
      />
      {provider.verifiedFields.length > 0 && (
        <IconLine
          icon="check-decagram"
          color={tones.good.text}
          text={t('profile.legend')}
        />
      )}
    </BandCard>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  avatar: {
    width: size.field,
    height: size.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.mint,
  },
  name: {flexShrink: 1},
});
