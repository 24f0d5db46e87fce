import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, Icon, Row, Text, useLayout } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

const STEPS = ['file', 'review', 'result'] as const;

export function StepIndicator({ currentStep }: { currentStep: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const currentIndex = STEPS.indexOf(currentStep);
  const label = t('imports.steps.position', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`imports.steps.${currentStep}`),
  });

  if (hasLargeText) return <Text variant="label">{label}</Text>;
  return (
    <Row accessible role="group" aria-label={label} style={styles.steps}>
      {STEPS.map((step, index) => {
        const isCurrent = index === currentIndex;
        const isComplete = index < currentIndex;
        return (
          <Fragment key={step}>
            {index > 0 && (
              <View style={[styles.line, index <= currentIndex && styles.activeLine]} />
            )}
            <View
              style={[styles.marker, isComplete && styles.complete, isCurrent && styles.current]}
            >
              {isComplete ? (
                <Icon name="checkmark" size={16} color="section" />
              ) : (
                <Text variant="caption" color={isCurrent ? 'onBand' : 'muted'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text variant="label" color={isCurrent ? 'text' : 'secondary'} style={styles.label}>
              {t(`imports.steps.${step}`)}
            </Text>
          </Fragment>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  steps: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
  line: { flex: 1, height: 2, backgroundColor: palette.border },
  activeLine: { backgroundColor: section.bright },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  complete: { backgroundColor: section.soft },
  current: { backgroundColor: section.band },
}));
