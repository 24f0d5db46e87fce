import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook, Row, Text, useLayout } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

import type { LineDescription } from './describeLines';

const SIDES = ['debit', 'credit'] as const;

interface EntryLinesProps {
  lines: LineDescription[];
  style?: StyleProp<ViewStyle>;
}

/** A ledger with Debit and Credit columns, or one labeled amount per line where those do not fit. */
export function EntryLines({ lines, style }: EntryLinesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, hasLargeText } = useLayout();
  const hasColumns = !isCompact && !hasLargeText;
  return (
    <View style={[styles.table, style]}>
      {hasColumns && (
        <Row aria-hidden>
          <Text variant="caption" color="muted" style={styles.accountColumn}>
            {t('journal.lines.account')}
          </Text>
          {SIDES.map((side) => (
            <Text key={side} variant="caption" color="muted" style={styles.amountColumn}>
              {t(`journal.lines.${side}`)}
            </Text>
          ))}
        </Row>
      )}
      {lines.map((line, index) => (
        <EntryLine key={index} line={line} hasColumns={hasColumns} />
      ))}
    </View>
  );
}

function EntryLine({ line, hasColumns }: { line: LineDescription; hasColumns: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = useFormatters().formatMoney(line.amount);
  const sideLabel = t(`journal.lines.${line.side}`);
  const account = `${line.code} ${line.accountName}`.trim();
  return (
    <Row
      accessible
      role="group"
      aria-label={t('journal.lines.label', { side: sideLabel, account, amount })}
      align="baseline"
      wrap={!hasColumns}
      style={styles.line}
    >
      <Text
        variant="secondary"
        color="text"
        style={hasColumns ? styles.accountColumn : styles.account}
      >
        <Text variant="secondary" color="muted" isTabular>
          {line.code}
        </Text>{' '}
        {line.accountName}
      </Text>
      {hasColumns ? (
        SIDES.map((side) => (
          <Text key={side} variant="label" isTabular style={styles.amountColumn}>
            {side === line.side ? amount : ''}
          </Text>
        ))
      ) : (
        <Text variant="secondary" color="muted" style={styles.labeledAmount}>
          {sideLabel}{' '}
          <Text variant="label" isTabular>
            {amount}
          </Text>
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  table: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: palette.inset,
  },
  line: { rowGap: 0 },
  accountColumn: { flex: 1, minWidth: 0 },
  amountColumn: { width: 108, textAlign: 'right' },
  account: { flexShrink: 1, minWidth: 0 },
  labeledAmount: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
