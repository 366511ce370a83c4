import type {PeriodErrorField, PeriodErrors} from '@doctor-companion/domain';
import {useRef} from 'react';
import {AccessibilityInfo, type ScrollView, type View} from 'react-native';
import {errorText} from '../../utils/errors';

type Section = 'where' | 'dates' | 'weekdays' | 'hours';

/** In the order of the page. */
const PLACES: [PeriodErrorField, Section][] = [
  ['replacesId', 'where'],
  ['startDate', 'dates'],
  ['endDate', 'dates'],
  ['weekdays', 'weekdays'],
  ['dailyEnd', 'hours'],
  ['overlap', 'hours'],
];

/** Brings the first error into view, and has a screen reader say it. */
export function useErrorScroll() {
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sections = useRef<Partial<Record<Section, View | null>>>({});

  return {
    page,
    content,
    section: (name: Section) => (view: View | null) => {
      sections.current[name] = view;
    },
    showFirst(errors: PeriodErrors) {
      const place = PLACES.find(([field]) => errors[field]);
      const error = place && errors[place[0]];
      if (error && content.current) {
        AccessibilityInfo.announceForAccessibility(errorText(error));
        sections.current[place[1]]?.measureLayout(content.current, (_x, y) =>
          page.current?.scrollTo({y}),
        );
      }
    },
  };
}
