import moment from 'moment-timezone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { FilterBar, FilterChip } from '@/components/ui';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { spacing } from '@/constants/theme';
import { useMember } from '@/context/SessionContext';
import { getCalendarDate } from '@/utils/date';

const PRESET_DAY_COUNTS = [1, 3, 7, 14];
const DATE_FORMAT = moment.HTML5_FMT.DATE;

const addDays = (date: string, dayCount: number) =>
  moment(date).add(dayCount, 'days').format(DATE_FORMAT);

interface ExpectedDateSheetProps {
  /** A calendar date as YYYY-MM-DD. */
  value: string | null;
  onSelect: (date: string | null) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function ExpectedDateSheet({ value, onSelect, onClose, footer }: ExpectedDateSheetProps) {
  const { t, i18n } = useTranslation();
  const { timeZone } = useMember().organization;
  const [today] = useState(() => getCalendarDate(Date.now(), timeZone));
  return (
    <SheetFrame title={t('orders.fields.expectedDate')} onRequestClose={onClose}>
      <View style={styles.presets}>
        <FilterBar>
          {value !== null && (
            <FilterChip
              label={t('orders.dates.none')}
              isSelected={false}
              onPress={() => onSelect(null)}
            />
          )}
          {PRESET_DAY_COUNTS.map((count) => {
            const date = addDays(today, count);
            return (
              <FilterChip
                key={count}
                label={t('orders.dates.inDays', { count })}
                isSelected={date === value}
                onPress={() => onSelect(date)}
              />
            );
          })}
        </FilterBar>
      </View>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.calendar}>
        {/* The calendar works with dates at midnight in the device's time zone. */}
        <Calendar
          mode="single"
          locale={i18n.language}
          date={value === null ? undefined : moment(value).toDate()}
          validRange={{ startDate: moment(today).toDate() }}
          onChange={({ date }) => date && onSelect(moment(date).format(DATE_FORMAT))}
        />
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: 20 },
  scroller: { flexGrow: 0, flexShrink: 1 },
  // Holds a month that spans six weeks.
  calendar: { height: 444, overflow: 'hidden' },
  footer: { paddingHorizontal: 20, paddingBottom: spacing.lg, gap: spacing.sm },
});
