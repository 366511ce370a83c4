import {
  changeOf,
  copyOf,
  dateAt,
  fieldsOf,
  formatHours,
  newPeriodAt,
  repeatOf,
  type PeriodFields,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {nanoid} from 'nanoid';
import {useTranslation} from 'react-i18next';
import {now} from '../../services/clock';
import {editOpened, type Edit} from '../../shared/redux/editor';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {
  selectPeriods,
  selectPhoneDrafts,
  selectUnsavedEdit,
  type PhoneDraft,
} from '../../shared/redux/periods';
import {selectFacilities} from '../../shared/redux/selectors';
import {useConfirm} from '../common/Confirmation';

const todayAt = ({timezone}: {timezone: string}) => dateAt(now(), timezone);

/** The ways into the period editor. Each asks before it displaces unsaved edits. */
export function useOpenEditor() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsaved = useAppSelector(selectUnsavedEdit);
  const periods = useAppSelector(selectPeriods);
  const phoneDrafts = useAppSelector(selectPhoneDrafts);
  const [facility] = useAppSelector(selectFacilities);

  async function open(fields: PeriodFields, origin: Partial<Edit> = {}) {
    const mayOpen =
      !unsaved ||
      (await confirm({
        title: t('availability.discardTitle'),
        message: t('availability.discardMessage', {
          hours: formatHours(unsaved.fields),
        }),
        confirm: t('availability.discard'),
        danger: true,
      }));
    if (mayOpen) {
      dispatch(
        editOpened({
          periodId: null,
          clientId: nanoid(),
          createdWith: null,
          baseline: fields,
          fields,
          rejectionReason: null,
          ...origin,
        }),
      );
      navigation.navigate('PeriodEditor', undefined, {pop: true});
    }
  }

  const editPhoneDraft = ({periodId, clientId, fields}: PhoneDraft) =>
    open(fields, periodId ? {periodId} : {clientId, createdWith: fields});

  return {
    create: () =>
      facility && open(newPeriodAt(facility.id, periods, todayAt(facility))),
    editPhoneDraft,
    edit(period: ZonedPeriod) {
      const onPhone = phoneDrafts.find(draft => draft.periodId === period.id);
      return open(onPhone?.fields ?? fieldsOf(period), {periodId: period.id});
    },
    copy: (period: ZonedPeriod) =>
      open(copyOf(period, todayAt(period)), {
        rejectionReason: period.reviewerReason,
      }),
    repeat: (period: ZonedPeriod) => open(repeatOf(period, todayAt(period))),
    requestChange: (period: ZonedPeriod) =>
      open(changeOf(period, todayAt(period))),
  };
}
