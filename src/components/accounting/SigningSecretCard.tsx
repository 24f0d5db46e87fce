import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button, Card, Column, createStylesHook, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

const MASK = '•'.repeat(24);

export function SigningSecretCard({ secret }: { secret: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const action = isRevealed ? 'hide' : 'show';
  return (
    <Card
      title={t('accounting.secret.title')}
      action={
        <Button
          variant="text"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(`accounting.secret.${action}`)}
          accessibilityLabel={t(`accounting.secret.${action}Label`)}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    >
      <Column gap="sm">
        <View style={styles.box}>
          {isRevealed ? (
            <Text selectable style={styles.secret}>
              {secret}
            </Text>
          ) : (
            <Text aria-hidden color="muted" numberOfLines={1} ellipsizeMode="clip">
              {MASK}
            </Text>
          )}
        </View>
        <Text variant="secondary">
          {t(isRevealed ? 'accounting.secret.copyHint' : 'accounting.secret.message')}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  box: { padding: spacing.md, borderRadius: radius.control, backgroundColor: palette.inset },
  // Inter draws I and l alike, and turns an x between digits into a multiplication sign.
  secret: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
