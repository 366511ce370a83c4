import {isOver, type ZonedPeriod} from '@doctor-companion/domain';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectPeriods, selectPhoneDrafts} from '../../shared/redux/periods';

const GROUPS = ['draft', 'pending', 'approved', 'rejected'] as const;

/** A draft is never folded away: its dates can still be moved. */
export function usePeriodGroups(now: number) {
  const onPhone = useAppSelector(selectPhoneDrafts);
  const periods = useAppSelector(selectPeriods).filter(
    ({id}) => !onPhone.some(draft => draft.periodId === id),
  );
  const isEarlier = (period: ZonedPeriod) =>
    period.status === 'withdrawn' ||
    (period.status !== 'draft' && isOver(period, now));

  return {
    groups: GROUPS.map(status => {
      const saved = periods.filter(
        period => period.status === status && !isEarlier(period),
      );
      const phoneDrafts = status === 'draft' ? onPhone : [];
      return {
        status,
        saved,
        phoneDrafts,
        count: saved.length + phoneDrafts.length,
      };
    }),
    earlier: periods.filter(isEarlier).reverse(),
  };
}
