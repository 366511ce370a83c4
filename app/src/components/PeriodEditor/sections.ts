import type {PeriodErrorField, PeriodFields} from '@doctor-companion/domain';

/** What each section of the editor is given. */
export interface SectionProps {
  fields: PeriodFields;
  errors: Partial<Record<PeriodErrorField | 'facilityId', string>>;
  onChange(change: Partial<PeriodFields>): void;
}
