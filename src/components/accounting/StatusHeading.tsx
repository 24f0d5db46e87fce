import type { PropsWithChildren } from 'react';

import { Column, type IconName, IconTile, Row, Text, useLayout } from '@/components/ui';
import type { Tone } from '@/constants/theme';

interface StatusHeadingProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** A state of the accounting sync. `children` is its action: beside it, or under it on a phone. */
export function StatusHeading({ icon, tone, title, message, children }: StatusHeadingProps) {
  const { isCompact, hasLargeText } = useLayout();
  const isStacked = isCompact || hasLargeText;
  const Stack = isStacked ? Column : Row;
  return (
    <Stack gap="md">
      <Row gap="md" flex={isStacked ? undefined : 1}>
        <IconTile isRound icon={icon} tone={tone} />
        <Column accessible role="status" aria-live="polite" gap="none" flex={1}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </Column>
      </Row>
      {children}
    </Stack>
  );
}
