import {
  MAX_PERIOD_DAYS,
  addDays,
  countDays,
  dateSchema,
  type Clash,
} from '@doctor-companion/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ButtonRow from '../common/ButtonRow';
import Choices from '../common/Choices';
import Notice from '../common/Notice';
import PickerField from '../common/PickerField';
import SectionStrip from '../common/SectionStrip';
import RangeCalendar from './RangeCalendar';
import type {SectionProps} from './sections';

const WEEK_COUNTS = [1, 4, 8];

export default function DatesSection({
  fields,
  errors,
  onChange,
  today,
  clashes,
}: SectionProps & {today: string; clashes: Clash[]}) {
  const {t} = useTranslation();
  const days = countDays(fields.startDate, fields.endDate);
  const lengths = [
    ...WEEK_COUNTS.map(count => ({
      value: 7 * count,
      label: t('editor.weeks', {count}),
    })),
    {value: MAX_PERIOD_DAYS, label: t('editor.days', {count: MAX_PERIOD_DAYS})},
  ];

  return (
    <>
      <SectionStrip
        title={t('period.dates')}
        aside={t('editor.dayCount', {
          count: Math.max(days, 0),
          most: MAX_PERIOD_DAYS,
        })}
      />
      <Notice kind="error" text={errors.startDate} />
      <Notice kind="error" text={errors.endDate} />
      <RangeCalendar
        fields={fields}
        today={today}
        clashes={clashes}
        onChange={onChange}
      />
      <Choices
        hideLabel
        label={t('editor.length')}
        options={lengths}
        value={days}
        onChange={length =>
          onChange({endDate: addDays(fields.startDate, length - 1)})
        }
      />
      <ButtonRow>
        {(['startDate', 'endDate'] as const).map(name => (
          <TypedDate
            key={name}
            label={t(`editor.${name}`)}
            value={fields[name]}
            invalid={Boolean(errors[name])}
            onChange={date => onChange({[name]: date})}
          />
        ))}
      </ButtonRow>
    </>
  );
}

/** Holds a date whose year is still being typed, and passes on only whole ones. */
function TypedDate({
  value,
  onChange,
  ...field
}: {
  label: string;
  value: string;
  invalid: boolean;
  onChange(date: string): void;
}) {
  const [typed, setTyped] = useState({over: value, date: value});
  return (
    <PickerField
      {...field}
      mode="date"
      value={typed.over === value ? typed.date : value}
      onChange={date => {
        const whole = dateSchema.safeParse(date).success;
        setTyped({over: whole ? date : value, date});
        if (whole) {
          onChange(date);
        }
      }}
    />
  );
}
