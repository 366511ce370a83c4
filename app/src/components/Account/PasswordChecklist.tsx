import {MIN_PASSWORD_LENGTH, passwordChecklist} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, tones} from '../../styles';
import IconLine from '../common/IconLine';

const RULES = ['length', 'letter', 'digit'] as const;

export default function PasswordChecklist({password}: {password: string}) {
  const {t} = useTranslation();
  const met = passwordChecklist(password);
  return (
    <View style={styles.list}>
      {RULES.map(name => {
        const rule = t(`password.checklist.${name}`, {
          least: MIN_PASSWORD_LENGTH,
        });
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={t(
              met[name] ? 'password.checklist.met' : 'password.checklist.unmet',
              {rule},
            )}>
            <IconLine
              icon={met[name] ? 'check-circle' : 'circle-outline'}
              color={met[name] ? tones.good.text : colors.textMuted}
              text={rule}
            />
          </View>
        );
      })}
      <IconLine
        icon="circle-outline"
        color={colors.textMuted}
        text={t('password.checklist.uncommon')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.xs},
});
