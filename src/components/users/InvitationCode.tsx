import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Column, createStylesHook, Text, useLayout } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { IssuedInvitation } from '@/services/api/generated';

/** A new code, large enough to read out and selectable for copying. */
export function InvitationCode({ invitation }: { invitation: IssuedInvitation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { isCompact } = useLayout();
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
          style={isCompact ? styles.compactCode : styles.code}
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
  code: { fontSize: 36, lineHeight: 44, letterSpacing: 2 },
  compactCode: { fontSize: 28, lineHeight: 36, letterSpacing: 1 },
}));
