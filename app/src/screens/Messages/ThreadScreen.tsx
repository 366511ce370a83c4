import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import Loading from '../../components/common/Loading';
import LoadMore from '../../components/common/LoadMore';
import {pageStyles} from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import Bubble from '../../components/Messages/Bubble';
import Composer from '../../components/Messages/Composer';
import type {ScreenProps} from '../../routes/params';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectFacility} from '../../shared/redux/selectors';
import {useThread} from './useThread';

export default function ThreadScreen({route}: ScreenProps<'Thread'>) {
  const {t} = useTranslation();
  const {threadId} = route.params;
  const {thread, messages, online, loadEarlier} = useThread(threadId);
  const facility = useAppSelector(
    state => thread && selectFacility(state, thread.facilityId),
  );

  if (!thread) {
    return (
      <Screen title={t('messages.title')}>
        <EmptyState icon="message-off-outline" text={t('messages.gone')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={thread.subject}
      actions={<Text variant="meta">{facility?.name}</Text>}
      footer={<Composer key={threadId} threadId={threadId} />}>
      {messages.length === 0 ? (
        <Loading failure={online ? undefined : t('messages.notLoaded')} />
      ) : (
        <FlatList
          inverted
          tabIndex={0}
          data={messages}
          renderItem={({item}) => (
            <Bubble message={item} facilityId={thread.facilityId} />
          )}
          ListFooterComponent={
            loadEarlier && (
              <LoadMore label={t('messages.earlier')} load={loadEarlier} />
            )
          }
          contentContainerStyle={pageStyles.content}
        />
      )}
    </Screen>
  );
}
