import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { radius, shadows, sizes, spacing } from '@/constants/theme';

import { Text } from './Text';
import { createStylesHook } from './theming';

export function Divider() {
  return <PaperDivider bold />;
}

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown opposite `title`: a text button or a caption. */
  action?: ReactNode;
  /** `padded` spaces the children; `rows` draws them edge to edge between dividers; `plain` does neither. */
  variant?: 'padded' | 'rows' | 'plain';
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, action, variant = 'padded', style, children }: CardProps) {
  const styles = useStyles();
  const hasTitle = title !== undefined;
  return (
    <View style={[styles.card, style]}>
      {hasTitle && (
        <View style={styles.header}>
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {variant === 'plain' && children}
      {variant === 'padded' && (
        <View style={[styles.body, hasTitle && styles.bodyUnderTitle]}>{children}</View>
      )}
      {variant === 'rows' &&
        Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {(hasTitle || index > 0) && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  header: {
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  body: { padding: spacing.lg, gap: spacing.lg },
  bodyUnderTitle: { paddingTop: spacing.xs },
}));
