import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  type Action,
  Button,
  Column,
  createStylesHook,
  type IconName,
  IconTile,
  Logo,
  Row,
  Text,
} from '@/components/ui';
import { radius, shadows, spacing } from '@/constants/theme';

const MARK_SIZE = 64;

interface BrandPageProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Replaces the logo. */
  icon?: IconName;
  /** Shown below the card. */
  footerActions?: Action[];
}

/** A card on the brand color, for every page that is shown outside the app's navigation. */
export function BrandPage({ title, subtitle, icon, footerActions = [], children }: BrandPageProps) {
  const styles = useStyles();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.card}>
            <Column gap="sm" align="center">
              {icon ? <IconTile icon={icon} size={MARK_SIZE} isRound /> : <Logo size={MARK_SIZE} />}
              <Text variant="title" role="heading" align="center">
                {title}
              </Text>
              <Text color="secondary" align="center">
                {subtitle}
              </Text>
            </Column>
            {children}
          </View>
          <Row justify="center" wrap>
            {footerActions.map((action) => (
              <Button key={action.label} variant="headerTonal" {...action} />
            ))}
          </Row>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  page: { flex: 1, backgroundColor: section.band },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  card: {
    width: '100%',
    maxWidth: 440,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
}));
