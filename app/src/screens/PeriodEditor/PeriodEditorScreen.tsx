import {dateAt, hasUsableRange, type Facility} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChangeImpact from '../../components/Availability/ChangeImpact';
import RejectionNotice from '../../components/Availability/RejectionNotice';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import ClashNotices from '../../components/PeriodEditor/ClashNotices';
import DatesSection from '../../components/PeriodEditor/DatesSection';
import HoursSection from '../../components/PeriodEditor/HoursSection';
import SummaryNotice from '../../components/PeriodEditor/SummaryNotice';
import WeekdaysSection from '../../components/PeriodEditor/WeekdaysSection';
import WhereSection from '../../components/PeriodEditor/WhereSection';
import type {Edit} from '../../shared/redux/editor';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectEdit, selectPhoneDrafts} from '../../shared/redux/periods';
import {selectFacility, selectOnline} from '../../shared/redux/selectors';
import {space} from '../../styles';
import {useErrorScroll} from './useErrorScroll';
import {usePeriodEditor} from './usePeriodEditor';

function PeriodForm({edit, facility}: {edit: Edit; facility: Facility}) {
  const {t} = useTranslation();
  const editor = usePeriodEditor(edit, facility);
  const scroll = useErrorScroll();
  const online = useAppSelector(selectOnline);
  const onPhone = useAppSelector(selectPhoneDrafts).some(
    draft => draft.clientId === edit.clientId,
  );
  const {fields, periodId, rejectionReason} = edit;
  const {context, verdict, errors, deletion} = editor;
  const section = {fields, errors, onChange: editor.change};
  const replaced = context.others.find(({id}) => id === fields.replacesId);

  return (
    <Page ref={scroll.page}>
      <View ref={scroll.content} style={styles.stack}>
        {rejectionReason ? (
          <RejectionNotice
            text={t('editor.rejected', {reason: rejectionReason})}
          />
        ) : null}
        <View ref={scroll.section('where')} style={styles.stack}>
          <WhereSection {...section} facility={facility} />
        </View>
        <View ref={scroll.section('dates')} style={styles.stack}>
          <DatesSection
            {...section}
            today={dateAt(context.now, facility.timezone)}
            clashes={verdict.clashes}
          />
        </View>
        <View ref={scroll.section('weekdays')} style={styles.stack}>
          <WeekdaysSection {...section} />
        </View>
        <View ref={scroll.section('hours')} style={styles.stack}>
          <HoursSection {...section}>
            <ClashNotices
              fields={fields}
              clashes={verdict.clashes}
              context={context}
              onChange={editor.change}
            />
          </HoursSection>
        </View>
        <SummaryNotice schedule={{...fields, timezone: facility.timezone}} />
        {replaced && !errors.replacesId && hasUsableRange(fields) && (
          <>
            <ChangeImpact fields={fields} replaced={replaced} />
            <Button
              compact
              mode="text"
              label={t('impact.separate')}
              onPress={() => editor.change({replacesId: null})}
            />
          </>
        )}
        <Notice kind="error" text={editor.failure} />
        {!online && (
          <Notice
            kind="warning"
            icon="cloud-off-outline"
            text={t('editor.offline')}
          />
        )}
        <ButtonRow>
          <Button
            mode="outlined"
            label={t('editor.save')}
            busy={editor.saving}
            disabled={editor.submitting}
            onPress={editor.save}
          />
          <Button
            label={t('editor.submit')}
            busy={editor.submitting}
            disabled={!online || editor.saving}
            onPress={() =>
              verdict.valid ? editor.submit() : scroll.showFirst(verdict.errors)
            }
          />
        </ButtonRow>
        {(periodId !== null || onPhone) && (
          <Button
            danger
            mode="text"
            label={t('period.delete')}
            busy={deletion.busy}
            disabled={editor.submitting || (periodId !== null && !online)}
            onPress={deletion.start}
          />
        )}
      </View>
    </Page>
  );
}

export default function PeriodEditorScreen() {
  const {t} = useTranslation();
  const edit = useAppSelector(selectEdit);
  const facility = useAppSelector(state =>
    selectFacility(state, edit?.fields.facilityId ?? ''),
  );
  const purpose = edit?.fields.replacesId
    ? 'change'
    : edit?.periodId
      ? 'draft'
      : 'new';
  return (
    <Screen ground="surface" title={t(`editor.${purpose}`)}>
      {edit && facility ? (
        <PeriodForm key={edit.clientId} edit={edit} facility={facility} />
      ) : (
        <EmptyState icon="calendar-remove-outline" text={t('period.missing')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({stack: {gap: space.md}});
