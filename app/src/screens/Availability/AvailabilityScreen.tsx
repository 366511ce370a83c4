import type {ZonedPeriod} from '@doctor-companion/domain';
import {useNavigation} from '@react-navigation/native';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AvailabilityNotices from '../../components/Availability/AvailabilityNotices';
import PeriodCard from '../../components/Availability/PeriodCard';
import {PERIOD_TONES} from '../../components/Availability/PeriodStatusChip';
import RejectionNotice from '../../components/Availability/RejectionNotice';
import {useOpenEditor} from '../../components/Availability/useOpenEditor';
import BandCard from '../../components/common/BandCard';
import Button from '../../components/common/Button';
import Counters from '../../components/common/Counters';
import EmptyState from '../../components/common/EmptyState';
import IconLine from '../../components/common/IconLine';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import {useNow} from '../../shared/hooks/useNow';
import {useAppSelector} from '../../shared/redux/hooks';
import {usePeriodGroups} from './usePeriodGroups';

function PeriodList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const editor = useOpenEditor();
  const now = useNow();
  const {groups, earlier} = usePeriodGroups(now);
  const [unfolded, setUnfolded] = useState(false);
  const filled = groups.filter(group => group.count > 0);

  const cardOf = (period: ZonedPeriod) => (
    <PeriodCard
      key={period.id}
      period={period}
      onPress={() => navigation.navigate('Period', {periodId: period.id})}>
      {period.reviewerReason ? (
        <RejectionNotice text={period.reviewerReason}>
          <Button
            compact
            mode="text"
            label={t('period.copy')}
            onPress={() => editor.copy(period)}
          />
        </RejectionNotice>
      ) : null}
    </PeriodCard>
  );

  return (
    <Page refreshControl={usePullToRefresh()}>
      <BandCard>
        <Counters
          counters={groups.map(({status, count}) => ({
            label: t(`period.status.${status}`),
            count,
            tone: PERIOD_TONES[status],
          }))}
        />
      </BandCard>
      <AvailabilityNotices now={now} />
      {filled.length === 0 ? (
        <EmptyState
          icon="calendar-clock-outline"
          text={t('availability.empty')}
        />
      ) : (
        <Button
          compact
          mode="outlined"
          icon="calendar-week"
          label={t('availability.weekView')}
          onPress={() => navigation.navigate('Week')}
        />
      )}
      {filled.map(({status, saved, phoneDrafts}) => (
        <Fragment key={status}>
          <Text variant="value" role="heading">
            {t(`period.status.${status}`)}
          </Text>
          {phoneDrafts.map(draft => (
            <PeriodCard
              key={draft.clientId}
              period={{
                ...draft.fields,
                status,
                facilityName: draft.facility.name,
              }}
              onPress={() => editor.editPhoneDraft(draft)}>
              <IconLine
                icon="cloud-off-outline"
                text={t('availability.onPhone')}
              />
            </PeriodCard>
          ))}
          {saved.map(cardOf)}
        </Fragment>
      ))}
      {earlier.length > 0 && (
        <Button
          compact
          mode="text"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={t('availability.earlier', {count: earlier.length})}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded && earlier.map(cardOf)}
    </Page>
  );
}

export default function AvailabilityScreen() {
  const {t} = useTranslation();
  const editor = useOpenEditor();
  const loaded = useAppSelector(({cache}) => cache.revision !== null);
  return (
    <Screen
      root
      title={t('tabs.Availability')}
      actions={
        <Button
          compact
          icon="plus"
          label={t('availability.newPeriod')}
          disabled={!loaded}
          onPress={editor.create}
        />
      }>
      <PeriodList />
    </Screen>
  );
}
