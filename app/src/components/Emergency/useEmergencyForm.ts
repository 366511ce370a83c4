import {
  DAY_MS,
  dateAt,
  emergencyWindowErrors,
  instantAt,
  newUnavailabilitySchema,
  timeAt,
  toIso,
  unavailabilitySchema,
  type Unavailability,
} from '@doctor-companion/domain';
import i18next from 'i18next';
import {useMemo, useState} from 'react';
import {z} from 'zod';
import {
  activateRequest,
  previewRequest,
} from '../../services/api/unavailability';
import {useForm} from '../../shared/hooks/useForm';
import {useNow} from '../../shared/hooks/useNow';
import {useRemote} from '../../shared/hooks/useRemote';
import {useAppDispatch} from '../../shared/redux/hooks';
import {refresh, requestRecord} from '../../shared/redux/requests';
import {formErrorsOf} from '../../utils/errors';

export const REASONS = unavailabilitySchema.shape.reasonCategory.options;

const schema = z.object({
  reasonCategory: z.enum(REASONS, {
    error: () => i18next.t('emergency.chooseReason'),
  }),
  note: newUnavailabilitySchema.shape.note,
});

/** The form's wall-clock fields, the window that they make in `zone`, and its preview. */
export function useEmergencyForm(zone: string, onActivated: () => void) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const [initialValues] = useState(() => ({
    startDate: dateAt(now, zone),
    startTime: timeAt(now, zone),
    endDate: dateAt(now + DAY_MS, zone),
    endTime: timeAt(now + DAY_MS, zone),
    reasonCategory: null as Unavailability['reasonCategory'] | null,
    note: '',
  }));

  const form = useForm({
    schema,
    initialValues,
    async onSubmit(values) {
      if (times) {
        await dispatch(
          requestRecord(
            'unavailability',
            activateRequest({...times, ...schema.parse(values)}),
          ),
        );
        await dispatch(refresh());
        onActivated();
      }
    },
  });

  const start = instantAt(form.values.startDate, form.values.startTime, zone);
  const end = instantAt(form.values.endDate, form.values.endTime, zone);
  const windowErrors = formErrorsOf(emergencyWindowErrors({start, end}, now));
  const valid = Object.keys(windowErrors).length === 0;
  const times: {startAt: string; endAt: string} | null = useMemo(
    () => (valid ? {startAt: toIso(start), endAt: toIso(end)} : null),
    [valid, start, end],
  );
  const preview = useRemote(
    useMemo(() => times && previewRequest(times), [times]),
  );

  return {form, windowErrors, valid, preview};
}
