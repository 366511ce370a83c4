import {
  fixesFor,
  formatClash,
  formatDate,
  formatWeekday,
  formatWeekdays,
  type Clash,
  type Fix,
  type PeriodContext,
  type PeriodFields,
} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Notice from '../common/Notice';

interface Props {
  fields: PeriodFields;
  clashes: Clash[];
  context: PeriodContext;
  onChange(fields: PeriodFields): void;
}

/** Names each clashing period. Below the last come the fixes, which clear them all. */
export default function ClashNotices({
  fields,
  clashes,
  context,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const fixes = useMemo(
    () => fixesFor(fields, clashes, context),
    [fields, clashes, context],
  );

  function labelOf({kind, fields: after}: Fix) {
    const dropped = fields.weekdays.filter(
      weekday => !after.weekdays.includes(weekday),
    );
    const [only, ...more] = dropped;
    return t(`editor.fix.${kind}`, {
      from: after.dailyStart,
      until: after.dailyEnd,
      first: formatDate(after.startDate, 'short'),
      last: formatDate(after.endDate, 'short'),
      dropped:
        only && more.length === 0
          ? formatWeekday(only, 'long')
          : formatWeekdays(dropped),
    });
  }

  return clashes.map(clash => (
    <Notice
      key={clash.other.id}
      kind="error"
      text={formatClash({...fields, timezone: context.timezone}, clash)}>
      {clash === clashes[clashes.length - 1] && (
        <ButtonRow>
          {fixes.map(fix => (
            <Button
              key={labelOf(fix)}
              compact
              mode="outlined"
              label={labelOf(fix)}
              onPress={() => onChange(fix.fields)}
            />
          ))}
        </ButtonRow>
      )}
      <Button
        compact
        mode="text"
        label={t('editor.openOther')}
        onPress={() =>
          navigation.navigate('Period', {periodId: clash.other.id})
        }
      />
    </Notice>
  ));
}
