import {
  formatDate,
  formatHours,
  lastDateOf,
  runningOut,
} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {editDiscarded} from '../../shared/redux/editor';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {selectPeriods, selectUnsavedEdit} from '../../shared/redux/periods';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Notice from '../common/Notice';
import {useOpenEditor} from './useOpenEditor';

/** What needs the doctor: edits left unsaved, and hours about to run out. */
export default function AvailabilityNotices({now}: {now: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const editor = useOpenEditor();
  const unsaved = useAppSelector(selectUnsavedEdit);
  const periods = useAppSelector(selectPeriods);

  return (
    <>
      {unsaved && (
        <Notice
          kind="warning"
          icon="pencil-outline"
          quiet
          text={t('availability.unsaved', {
            hours: formatHours(unsaved.fields),
          })}>
          <ButtonRow>
            <Button
              compact
              label={t('availability.continue')}
              onPress={() => navigation.navigate('PeriodEditor')}
            />
            <Button
              compact
              mode="outlined"
              label={t('availability.discard')}
              onPress={() => dispatch(editDiscarded())}
            />
          </ButtonRow>
        </Notice>
      )}
      {runningOut(periods, now).map(({period, followedByPending}) => {
        const date = formatDate(lastDateOf(period), 'short');
        return (
          <Notice
            key={period.id}
            kind="warning"
            icon="timer-sand"
            text={t(
              followedByPending
                ? 'availability.runsOutPending'
                : 'availability.runsOut',
              {facility: period.facilityName, date},
            )}>
            {!followedByPending && (
              <Button
                compact
                mode="outlined"
                label={t('period.repeat', {date})}
                onPress={() => editor.repeat(period)}
              />
            )}
          </Notice>
        );
      })}
    </>
  );
}
