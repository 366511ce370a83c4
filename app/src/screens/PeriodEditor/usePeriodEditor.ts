import {
  checkPeriod,
  periodFieldsSchema,
  sameFields,
  type Facility,
  type PeriodFields,
} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useDeleteDraft} from '../../components/Availability/useDeleteDraft';
import {useLeaveGuard} from '../../components/common/useLeaveGuard';
import type {SectionProps} from '../../components/PeriodEditor/sections';
import {useForm} from '../../shared/hooks/useForm';
import {useNow} from '../../shared/hooks/useNow';
import {useTask} from '../../shared/hooks/useTask';
import {editDiscarded, edited, type Edit} from '../../shared/redux/editor';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {selectPeriods} from '../../shared/redux/periods';
import {saveDraft, submitPeriod} from '../../shared/redux/periodWrites';
import {formErrorsOf} from '../../utils/errors';

/** The store holds the fields, so that they outlive the screen. The form sends them. */
export function usePeriodEditor(edit: Edit, {timezone}: Facility) {
  const {fields, periodId} = edit;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const periods = useAppSelector(selectPeriods);
  const context = useMemo(
    () => ({now, timezone, others: periods.filter(({id}) => id !== periodId)}),
    [now, timezone, periods, periodId],
  );
  const verdict = useMemo(
    () => checkPeriod(fields, context),
    [fields, context],
  );

  const discard = () => dispatch(editDiscarded());
  const allowLeaving = useLeaveGuard(
    !sameFields(fields, edit.baseline),
    discard,
  );
  function leave() {
    allowLeaving();
    discard();
    navigation.navigate('Tabs', {screen: 'Availability'}, {pop: true});
  }

  const form = useForm({
    schema: periodFieldsSchema,
    initialValues: fields,
    onSubmit: () => dispatch(submitPeriod(edit)).then(leave),
  });
  const saving = useTask();
  const deletion = useDeleteDraft(edit, leave);
  const errors: SectionProps['errors'] = {
    ...(form.errors as SectionProps['errors']),
    ...formErrorsOf(verdict.errors),
  };

  return {
    context,
    verdict,
    errors,
    deletion,
    submitting: form.isSubmitting,
    saving: saving.busy,
    failure:
      saving.failure ??
      deletion.failure ??
      (verdict.valid ? form.failure : undefined),
    change(change: Partial<PeriodFields>) {
      const changed = {...fields, ...change};
      dispatch(edited({fields: changed}));
      form.setValues(changed);
      form.setStatus(undefined);
    },
    submit: form.submitForm,
    save: () => saving.run(() => dispatch(saveDraft(edit)).then(leave)),
  };
}
