import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {space} from '../../styles';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  /** Shown in place of the spinner. */
  failure?: string;
  onRetry?(): void;
}

/** Stands in for content that has not arrived. */
export default function Loading({failure, onRetry}: Props) {
  const {t} = useTranslation();
  return failure ? (
    <EmptyState icon="cloud-alert-outline" text={failure}>
      {onRetry && (
        <Button mode="outlined" label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  ) : (
    <View style={styles.frame}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, justifyContent: 'center', padding: space.xl},
});
