import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Column, createStylesHook, Row, Text, useLayout } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { TimelineEvent } from '@/services/api/generated';

import { MARKER_SIZE, StepMarker, type StepState } from './StepMarker';

export interface TimelineStep {
  label: string;
  /** Absent until the step has happened. */
  event?: TimelineEvent;
  /** The step has begun but is not complete, such as a partial delivery. */
  isInProgress?: boolean;
  /** Replaces "Not yet" under a step without an event. */
  pendingText?: string;
}

interface StepTimelineProps {
  steps: TimelineStep[];
  /** A rejection or cancellation. It replaces the steps that did not happen. */
  ending?: { label: string; event: TimelineEvent };
  /** Uses the column on a tablet too, for a narrow pane. */
  isVertical?: boolean;
}

type ShownStep = TimelineStep & { state: StepState };

function listShownSteps({ steps, ending }: StepTimelineProps): ShownStep[] {
  const shownSteps = steps.map((step): ShownStep => {
    if (!step.event) return { ...step, state: 'pending' };
    return { ...step, state: step.isInProgress ? 'inProgress' : 'done' };
  });
  if (!ending) return shownSteps;
  return [...shownSteps.filter((step) => step.event), { ...ending, state: 'stopped' }];
}

/** A document's steps with who took each and when: a line on a tablet, a column on a phone. */
export function StepTimeline(props: StepTimelineProps) {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayout();
  const steps = listShownSteps(props);
  const isVertical = props.isVertical || isCompact || hasLargeText;
  const { ending } = props;
  return (
    <Card title={isVertical ? t('documents.timeline.title') : undefined}>
      {isVertical ? <VerticalSteps steps={steps} /> : <HorizontalSteps steps={steps} />}
      {ending?.event.reason ? (
        <Banner
          tone="warning"
          icon="chatbox-ellipses-outline"
          title={t('documents.timeline.reason', { name: ending.event.memberName })}
          message={ending.event.reason}
        />
      ) : null}
    </Card>
  );
}

function HorizontalSteps({ steps }: { steps: ShownStep[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { isExpanded } = useLayout();
  const formatEvent = ({ memberName, at }: TimelineEvent) =>
    t('documents.timeline.event', { name: memberName.split(' ')[0], time: formatDate(at) });
  return (
    <Row align="flex-start">
      {steps.map((step, index) => (
        <Fragment key={step.label}>
          {index > 0 && <View style={[styles.horizontalLine, step.event && styles.reachedLine]} />}
          <View accessible style={isExpanded ? styles.inlineStep : styles.stackedStep}>
            <StepMarker state={step.state} stepNumber={index + 1} />
            <StepText step={step} formatEvent={formatEvent} isCentered={!isExpanded} />
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

function VerticalSteps({ steps }: { steps: ShownStep[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimestamp } = useFormatters();
  const formatEvent = ({ memberName, at }: TimelineEvent) =>
    t('documents.timeline.event', { name: memberName, time: formatTimestamp(at) });
  return (
    <View>
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <Row accessible key={step.label} gap="md" align="stretch">
            <Column gap="none" align="center">
              <StepMarker state={step.state} stepNumber={index + 1} />
              {nextStep && (
                <View style={[styles.verticalLine, nextStep.event && styles.reachedLine]} />
              )}
            </Column>
            <StepText step={step} formatEvent={formatEvent} />
          </Row>
        );
      })}
    </View>
  );
}

interface StepTextProps {
  step: ShownStep;
  formatEvent: (event: TimelineEvent) => string;
  isCentered?: boolean;
}

function StepText({ step, formatEvent, isCentered = false }: StepTextProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const align = isCentered ? 'center' : undefined;
  return (
    <View style={styles.text}>
      <Text variant="label" color={step.state === 'stopped' ? 'red' : 'text'} align={align}>
        {step.label}
      </Text>
      <Text variant="secondary" align={align}>
        {step.event
          ? formatEvent(step.event)
          : (step.pendingText ?? t('documents.timeline.notYet'))}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ palette, tones }) => ({
  inlineStep: { flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  stackedStep: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, marginTop: -2 },
  horizontalLine: {
    flexGrow: 1,
    height: 2,
    marginTop: MARKER_SIZE / 2 - 1,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  verticalLine: {
    flexGrow: 1,
    width: 2,
    minHeight: spacing.md,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  reachedLine: { backgroundColor: tones.green.bright },
}));
