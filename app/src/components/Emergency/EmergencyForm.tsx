import {MAX_EMERGENCY_NOTE_LENGTH} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectHomeZone, selectOnline} from '../../shared/redux/selectors';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Choices from '../common/Choices';
import ConnectionNotice from '../common/ConnectionNotice';
import Field from '../common/Field';
import IconLine from '../common/IconLine';
import Notice from '../common/Notice';
import Page from '../common/Page';
import PickerField from '../common/PickerField';
import TextField from '../common/TextField';
import {useLeaveGuard} from '../common/useLeaveGuard';
import {REASONS, useEmergencyForm} from './useEmergencyForm';

export default function EmergencyForm({onActivated}: {onActivated(): void}) {
  const {t} = useTranslation();
  const zone = useAppSelector(selectHomeZone);
  const online = useAppSelector(selectOnline);
  const {form, windowErrors, valid, preview} = useEmergencyForm(zone, () => {
    allowLeaving();
    onActivated();
  });
  const allowLeaving = useLeaveGuard(form.values.note !== '');

  const pickers = (edge: 'start' | 'end') => {
    const error = windowErrors[`${edge}At`];
    return (
      <Field error={error}>
        <ButtonRow>
          {(['Date', 'Time'] as const).map(part => (
            <PickerField
              key={part}
              mode={part === 'Date' ? 'date' : 'time'}
              label={t(`emergency.${edge}${part}`)}
              invalid={error !== undefined}
              value={form.values[`${edge}${part}`]}
              onChange={value => form.setFieldValue(`${edge}${part}`, value)}
            />
          ))}
        </ButtonRow>
      </Field>
    );
  };

  return (
    <Page>
      <Notice kind="warning" text={t('emergency.lead')} />
      {pickers('start')}
      {pickers('end')}
      <IconLine icon="earth" text={t('emergency.zone', {zone})} />
      <Choices
        label={t('emergency.reason')}
        options={REASONS.map(value => ({
          value,
          label: t(`emergency.reasons.${value}`),
        }))}
        value={form.values.reasonCategory}
        error={form.errorOf('reasonCategory')}
        onChange={reason => form.setFieldValue('reasonCategory', reason)}
      />
      <TextField
        multiline
        label={t('emergency.optionalNote')}
        maxCharacters={MAX_EMERGENCY_NOTE_LENGTH}
        {...form.field('note')}
      />
      {valid && online && (
        <Notice
          icon="calendar-alert"
          text={
            preview.data
              ? t('emergency.preview', preview.data)
              : (preview.failure ?? t('emergency.counting'))
          }
        />
      )}
      <ConnectionNotice failure={form.failure} />
      <Button
        danger
        label={t('emergency.activate')}
        busy={form.isSubmitting}
        disabled={!online || !valid}
        onPress={form.submitForm}
      />
    </Page>
  );
}
