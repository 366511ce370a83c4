import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import {pageStyles} from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import ThreadCard from '../../components/Messages/ThreadCard';
import type {ScreenProps} from '../../routes/params';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectThreads} from '../../shared/redux/inbox';

export default function MessagesScreen({navigation}: ScreenProps<'Messages'>) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('messages.title')}
      actions={
        <Button
          compact
          icon="plus"
          label={t('messages.new')}
          onPress={() => navigation.navigate('NewThread')}
        />
      }>
      <FlatList
        tabIndex={0}
        data={useAppSelector(selectThreads)}
        renderItem={({item}) => <ThreadCard thread={item} />}
        ListEmptyComponent={
          <EmptyState icon="message-outline" text={t('messages.empty')} />
        }
        refreshControl={usePullToRefresh()}
        contentContainerStyle={pageStyles.content}
      />
    </Screen>
  );
}
