import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  createStylesHook,
  Icon,
  Row,
  StatusBadge,
  Text,
  Touchable,
} from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import type { ImportQuestion } from '@/services/api/generated';

interface QuestionCardProps {
  question: ImportQuestion;
  disabled: boolean;
  onAnswer: (answer: string) => void;
}

export function QuestionCard({ question, disabled, onAnswer }: QuestionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOpen = question.answer === undefined;
  return (
    <Card>
      <Column gap="sm">
        <Row>
          <StatusBadge
            label={t(isOpen ? 'imports.question.open' : 'imports.question.answered')}
            tone={isOpen ? 'amber' : 'green'}
          />
        </Row>
        <Text variant="bodyStrong">{question.message}</Text>
      </Column>
      <Column gap="sm" role="radiogroup" aria-label={question.message}>
        {question.options.map(({ value, label }) => {
          const isSelected = value === question.answer;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onAnswer(value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? 'section' : 'secondary'}
              />
              <Text style={styles.label}>{label}</Text>
            </Touchable>
          );
        })}
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
  },
  selected: { borderColor: section.accent, backgroundColor: section.tint },
  label: { flex: 1 },
}));
