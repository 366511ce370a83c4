import type {Period} from '@doctor-companion/domain';

type Stored =
  'weekdays' | 'history' | 'submittedAt' | 'decidedAt' | 'updatedAt';

export interface PeriodRow extends Omit<Period, Stored> {
  weekdays: string;
  history: string;
  submittedAt: number | null;
  decidedAt: number | null;
  updatedAt: number;
}

export interface PeriodTables {
  periods: PeriodRow;
}
