import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import {pageStyles} from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import FeedbackCard from '../../components/Feedback/FeedbackCard';
import type {ScreenProps} from '../../routes/params';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFeedback} from '../../shared/redux/inbox';

export default function FeedbackScreen({navigation}: ScreenProps<'Feedback'>) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('feedback.title')}
      actions={
        <Button
          compact
          icon="plus"
          label={t('feedback.new')}
          onPress={() => navigation.navigate('NewFeedback')}
        />
      }>
      <FlatList
        tabIndex={0}
        data={useAppSelector(selectFeedback)}
        renderItem={({item}) => <FeedbackCard feedback={item} />}
        ListEmptyComponent={
          <EmptyState icon="comment-alert-outline" text={t('feedback.empty')} />
        }
        refreshControl={usePullToRefresh()}
        contentContainerStyle={pageStyles.content}
      />
    </Screen>
  );
}
