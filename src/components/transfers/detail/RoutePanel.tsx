import { useTranslation } from 'react-i18next';

import { Column, createStylesHook, Icon, Row, Text, useLayout } from '@/components/ui';
import { radius, spacing, type Tone } from '@/constants/theme';
import type { TransferHeader } from '@/services/api/generated';

const MAX_NAME_LENGTH_SIDE_BY_SIDE = 24;

interface LocationTileProps {
  label: string;
  name: string;
  tone: Tone;
}

function LocationTile({ label, name, tone }: LocationTileProps) {
  const styles = useStyles();
  return (
    <Column accessible gap="xs" style={styles.tile}>
      <Row gap="xs">
        <Icon name="business" size={14} color={tone} />
        <Text variant="secondary">{label}</Text>
      </Row>
      <Text variant="bodyStrong">{name}</Text>
    </Column>
  );
}

export function RoutePanel({ transfer }: { transfer: TransferHeader }) {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { fromLocationName, toLocationName } = transfer;
  const nameLength = Math.max(fromLocationName.length, toLocationName.length);
  const source = <LocationTile label={t('transfers.from')} name={fromLocationName} tone="blue" />;
  const destination = <LocationTile label={t('transfers.to')} name={toLocationName} tone="green" />;

  if (hasLargeText || nameLength > MAX_NAME_LENGTH_SIDE_BY_SIDE) {
    return (
      <Column gap="sm">
        {source}
        {destination}
      </Column>
    );
  }
  return (
    <Row align="stretch">
      <Column flex={1}>{source}</Column>
      <Column justify="center">
        <Icon name="arrow-forward" size={18} color="secondary" />
      </Column>
      <Column flex={1}>{destination}</Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: palette.inset,
  },
}));
