import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Column, createStylesHook, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { IssuedInvitation } from '@/services/api/generated';

/** A new code, with each group on a tile so that it is easy to read out. */
export function InvitationCode({ invitation }: { invitation: IssuedInvitation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const groups = invitation.code.split('-');
  // A screen reader would otherwise try to pronounce each group as a word.
  const characters = groups.map((group) => [...group].join(' ')).join(', ');

  return (
    <Column>
      <Text color="muted" align="center">
        {t('users.code.emailed', { email: invitation.email })}
      </Text>
      <View
        accessible
        role="group"
        aria-label={t('users.code.spoken', { characters })}
        style={styles.groups}
      >
        {groups.map((group, index) => (
          <View key={index} style={styles.group}>
            <Text variant="figureLarge" color="section" align="center" style={styles.characters}>
              {group}
            </Text>
          </View>
        ))}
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
  groups: { gap: spacing.sm, alignItems: 'center' },
  group: {
    minWidth: 200,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: section.tint,
  },
  // The left padding balances the spacing after the last character.
  characters: { fontSize: 32, lineHeight: 40, letterSpacing: spacing.sm, paddingLeft: spacing.sm },
}));
