import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import {pageStyles} from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import UnsentCard from '../../components/Unsent/UnsentCard';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectQueue} from '../../shared/redux/queue/selectors';

export default function UnsentChangesScreen() {
  const {t} = useTranslation();
  const actions = useAppSelector(selectQueue);
  return (
    <Screen title={t('unsent.title')}>
      <FlatList
        data={actions}
        renderItem={({item}) => <UnsentCard action={item} />}
        ListEmptyComponent={
          <EmptyState icon="cloud-check-outline" text={t('unsent.empty')} />
        }
        contentContainerStyle={pageStyles.content}
      />
    </Screen>
  );
}
