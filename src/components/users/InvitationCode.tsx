import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Column, createStylesHook, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { IssuedInvitation } from '@/services/api/generated';

const MAX_FONT_SIZE = 36;
/** Keeps the code's 14 characters on one line of a narrow window. */
const FONT_SIZE_PER_WIDTH = 1 / 15;

/** A new code, large enough to read out and selectable for copying. */
export function InvitationCode({ invitation }: { invitation: IssuedInvitation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const fontSize = Math.min(MAX_FONT_SIZE, useWindowDimensions().width * FONT_SIZE_PER_WIDTH);
  // A screen reader would otherwise try to pronounce each group as a word.
  const characters = invitation.code
    .split('-')
    .map((group) => [...group].join(' '))
    .join(', ');

  return (
    <Column>
      <Text color="muted" align="center">
        {t('users.code.emailed', { email: invitation.email })}
      </Text>
      <View
        accessible
        role="group"
        aria-label={t('users.code.spoken', { characters })}
        style={styles.panel}
      >
        <Text
          selectable
          variant="figureLarge"
          color="section"
          align="center"
          style={{ fontSize, lineHeight: fontSize + spacing.sm, letterSpacing: 1 }}
        >
          {invitation.code}
        </Text>
      </View>
      <Banner
        tone="warning"
        icon="eye-off-outline"
        message={t('users.code.shownOnce', { date: formatDate(invitation.expiresAt) })}
      />
    </Column>
  );
}

const useStyles = createStylesHook(({ section }) => ({
  panel: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: section.tint,
  },
}));
