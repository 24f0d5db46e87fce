import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { spacing } from '@/constants/theme';
import { useMember } from '@/context/SessionContext';
import { formatDate, getCalendarDate } from '@/utils/date';

import { Button } from './Button';
import { FilterBar, FilterChip } from './FilterChip';
import { SheetFrame } from './SheetFrame';
import { Row } from './Stack';

const PRESET_DAY_COUNTS = [1, 7, 30];
const DATE_FORMAT = moment.HTML5_FMT.DATE;

/** Calendar dates as YYYY-MM-DD, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

interface DateRangeChipProps {
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
}

function useRangeFormatter() {
  const { t } = useTranslation();
  const { timeZone } = useMember().organization;
  return ({ from, to }: DateRange) =>
    from === to
      ? formatDate(from, timeZone)
      : t('common.dateRange.range', {
          from: formatDate(from, timeZone),
          to: formatDate(to, timeZone),
        });
}

// The calendar works with dates at midnight in the device's time zone.
const parseLocalDate = (date?: string) => (date ? moment(date, DATE_FORMAT).toDate() : undefined);
const formatLocalDate = (date?: Date) => date && moment(date).format(DATE_FORMAT);

const subtractDays = (date: string, dayCount: number) =>
  moment(date).subtract(dayCount, 'days').format(DATE_FORMAT);

function DateRangeSheet({
  value,
  onChange,
  onClose,
}: DateRangeChipProps & { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const { timeZone } = useMember().organization;
  const formatRange = useRangeFormatter();
  const [today] = useState(() => getCalendarDate(Date.now(), timeZone));
  const [draft, setDraft] = useState<Partial<DateRange>>(value ?? {});
  const draftRange = draft.from ? { from: draft.from, to: draft.to ?? draft.from } : undefined;

  function applyRange(range: DateRange | undefined) {
    onChange(range);
    onClose();
  }

  return (
    <SheetFrame
      title={t('common.dateRange.title')}
      subtitle={draftRange ? formatRange(draftRange) : t('common.dateRange.prompt')}
      onRequestClose={onClose}
    >
      <View style={styles.presets}>
        <FilterBar>
          {PRESET_DAY_COUNTS.map((count) => {
            const from = subtractDays(today, count - 1);
            return (
              <FilterChip
                key={count}
                label={t('common.dateRange.lastDays', { count })}
                isSelected={draft.from === from && draft.to === today}
                onPress={() => applyRange({ from, to: today })}
              />
            );
          })}
        </FilterBar>
      </View>
      <View style={styles.calendar}>
        <Calendar
          mode="range"
          locale={i18n.language}
          startDate={parseLocalDate(draft.from)}
          endDate={parseLocalDate(draft.to)}
          validRange={{ endDate: parseLocalDate(today) }}
          onChange={({ startDate, endDate }) =>
            setDraft({ from: formatLocalDate(startDate), to: formatLocalDate(endDate) })
          }
        />
      </View>
      <Row style={styles.footer}>
        <Button
          variant="secondary"
          label={t('common.actions.clear')}
          onPress={() => applyRange(undefined)}
          style={styles.button}
        />
        <Button
          label={t('common.actions.apply')}
          disabled={!draftRange}
          onPress={() => applyRange(draftRange)}
          style={styles.button}
        />
      </Row>
    </SheetFrame>
  );
}

/** A filter chip that opens a calendar of past days in the organization's time zone. */
export function DateRangeChip({ value, onChange }: DateRangeChipProps) {
  const { t } = useTranslation();
  const formatRange = useRangeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.dateRange.label');
  const rangeText = value && formatRange(value);
  return (
    <>
      <FilterChip
        hasMenu
        label={rangeText ?? label}
        accessibilityLabel={t('common.field.labelWithValue', {
          label,
          value: rangeText ?? t('common.dateRange.any'),
        })}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: 20 },
  // Holds a month that spans six weeks.
  calendar: { height: 444, flexShrink: 1, overflow: 'hidden' },
  footer: { paddingHorizontal: 20, paddingVertical: spacing.lg },
  button: { flex: 1 },
});
