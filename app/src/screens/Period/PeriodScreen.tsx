import {
  formatDate,
  pendingReplacementOf,
  type ZonedPeriod,
} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import ChangeImpact from '../../components/Availability/ChangeImpact';
import PeriodActions from '../../components/Availability/PeriodActions';
import PeriodFacts from '../../components/Availability/PeriodFacts';
import PeriodHistory from '../../components/Availability/PeriodHistory';
import PeriodStatusChip from '../../components/Availability/PeriodStatusChip';
import RejectionNotice from '../../components/Availability/RejectionNotice';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import {usePullToRefresh} from '../../components/common/usePullToRefresh';
import type {ScreenProps} from '../../routes/params';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectPeriod, selectPeriods} from '../../shared/redux/periods';

function PeriodPage({
  period,
  onOpen,
}: {
  period: ZonedPeriod;
  onOpen(periodId: string): void;
}) {
  const {t} = useTranslation();
  const periods = useAppSelector(selectPeriods);
  const change = pendingReplacementOf(period.id, periods);
  const replaced = periods.find(({id}) => id === period.replacesId);
  const {status, reviewerReason, endedFrom} = period;

  return (
    <Page refreshControl={usePullToRefresh()}>
      {reviewerReason ? <RejectionNotice text={reviewerReason} /> : null}
      {status === 'pending' && <Notice text={t('period.awaiting')} />}
      {endedFrom ? (
        <Notice
          kind="warning"
          text={t('period.ended', {date: formatDate(endedFrom, 'withYear')})}
        />
      ) : null}
      {change && (
        <Notice text={t('period.changePending')}>
          <Button
            compact
            mode="outlined"
            label={t('period.seeChange')}
            onPress={() => onOpen(change.id)}
          />
        </Notice>
      )}
      <PeriodFacts period={period} />
      {status === 'pending' && replaced && (
        <ChangeImpact fields={period} replaced={replaced} />
      )}
      <PeriodHistory period={period} />
    </Page>
  );
}

export default function PeriodScreen({
  route,
  navigation,
}: ScreenProps<'Period'>) {
  const {t} = useTranslation();
  const period = useAppSelector(state =>
    selectPeriod(state, route.params.periodId),
  );
  return (
    <Screen
      ground="surface"
      title={t('period.title')}
      actions={period && <PeriodStatusChip status={period.status} />}
      footer={period && <PeriodActions period={period} />}>
      {period ? (
        <PeriodPage
          period={period}
          onOpen={periodId => navigation.push('Period', {periodId})}
        />
      ) : (
        <EmptyState icon="calendar-remove-outline" text={t('period.missing')} />
      )}
    </Screen>
  );
}
