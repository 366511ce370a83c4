import {formatDateRange, formatMoment} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {
  discarded,
  retried,
  type QueuedAction,
  type SetAside,
} from '../../shared/redux/queue/slice';
import {selectHomeZone} from '../../shared/redux/selectors';
import type {RootState} from '../../shared/redux/store';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import {useConfirm} from '../common/Confirmation';
import IconLine from '../common/IconLine';
import Notice from '../common/Notice';
import Text from '../common/Text';

/** Sending the very same request again can only help after these. */
const WORTH_RETRYING: SetAside['cause'][] = ['fault', 'tooOld', 'afterRefused'];

function subjectOf(
  {cache}: RootState,
  action: QueuedAction,
): string | undefined {
  switch (action.kind) {
    case 'bookingStatus':
    case 'bookingNote':
      return cache.bookings.entities[action.bookingId]?.patientName;
    case 'message':
      return cache.threads.entities[action.threadId]?.subject;
    case 'periodDraft':
      return formatDateRange(action.fields.startDate, action.fields.endDate);
  }
}

/** A queued action: what it is, what was typed, and why it was set aside. */
export default function UnsentCard({action}: {action: QueuedAction}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const zone = useAppSelector(selectHomeZone);
  const subject = useAppSelector(state => subjectOf(state, action));
  const {setAside} = action;
  const typed =
    'note' in action ? action.note : 'text' in action && action.text;

  async function discard() {
    const question = {
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage'),
      confirm: t('unsent.discard'),
      danger: true,
    };
    if (await confirm(question)) {
      dispatch(discarded(action.id));
    }
  }

  return (
    <Card>
      <Text variant="title">
        {t(
          `unsent.kind.${action.kind === 'bookingStatus' ? action.status : action.kind}`,
        )}
      </Text>
      <Text variant="meta">
        {[subject, formatMoment(action.queuedAt, zone)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {typed ? <Text selectable>{typed}</Text> : null}
      {setAside ? (
        <>
          <Notice
            kind="error"
            text={
              (setAside.cause === 'refused' && setAside.message) ||
              t(`unsent.cause.${setAside.cause}`)
            }
          />
          <ButtonRow>
            {'bookingId' in action && subject !== undefined && (
              <Button
                compact
                mode="outlined"
                label={t('unsent.open')}
                onPress={() =>
                  navigation.navigate('BookingDetail', {
                    bookingId: action.bookingId,
                  })
                }
              />
            )}
            {WORTH_RETRYING.includes(setAside.cause) && (
              <Button
                compact
                label={t('unsent.sendAgain')}
                onPress={() => dispatch(retried(action.id))}
              />
            )}
            <Button
              compact
              danger
              mode="outlined"
              label={t('unsent.discard')}
              onPress={discard}
            />
          </ButtonRow>
        </>
      ) : (
        <IconLine icon="cloud-upload-outline" text={t('unsent.waiting')} />
      )}
    </Card>
  );
}
