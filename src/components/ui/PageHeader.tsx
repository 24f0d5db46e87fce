import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStylesHook } from './theming';
import { useLayout } from './useLayout';

/** Pops the current page, or replaces it with `parentPath` when a deep link left nothing under it. */
export function goBack(parentPath: Href) {
  if (router.canDismiss()) router.back();
  else router.replace(parentPath);
}

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** Buttons of the `header` and `headerTonal` variants, and `LocationSwitcher`. */
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, onBack, actions }: PageHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { gutter, isSmallPhone, isCompact, hasLargeText } = useLayout();
  const horizontalPadding = { paddingLeft: gutter, paddingRight: gutter + insets.right };
  const paddingTop = Math.max(insets.top, isCompact ? spacing.xs : spacing.md) + spacing.md;
  return (
    <View>
      <View
        style={[styles.band, isSmallPhone && styles.denseBand, horizontalPadding, { paddingTop }]}
      >
        <View style={[styles.lead, hasLargeText && styles.wideLead]}>
          {onBack && (
            <View style={styles.back}>
              <IconButton
                icon="arrow-back"
                color="onBand"
                label={t('common.actions.back')}
                onPress={onBack}
              />
            </View>
          )}
          <View style={styles.titles}>
            <Text
              variant={onBack && isCompact ? 'heading' : 'title'}
              color="onBand"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                color="onBand"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                style={styles.subtitle}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
        {actions ? (
          <View style={[styles.actions, isSmallPhone && styles.denseActions]}>{actions}</View>
        ) : null}
      </View>
      {!isOnline && (
        <View
          accessible
          role="status"
          aria-live="polite"
          style={[styles.offlineStrip, horizontalPadding]}
        >
          <Icon name="cloud-offline-outline" size={18} color="onBand" />
          <Text variant="label" color="onBand">
            {t('common.offlineStrip.title')}
          </Text>
          <Text variant="secondary" color="onBand" style={styles.titles}>
            {t('common.offlineStrip.message')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
    backgroundColor: section.band,
  },
  // The minimum height keeps the band steady while a subtitle loads.
  lead: { flexGrow: 1, flexBasis: 140, minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  wideLead: { flexBasis: 240 },
  back: { marginLeft: -spacing.md, marginRight: spacing.xs },
  titles: { flex: 1 },
  subtitle: { fontSize: 14, lineHeight: 20 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // Three icon buttons then fit beside the title at a width of 320.
  denseBand: { gap: spacing.sm },
  denseActions: { gap: spacing.xs },
  offlineStrip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    backgroundColor: palette.inverse,
  },
}));
