import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Row, useLayout } from '@/components/ui';

const LARGE_TEXT_WIDTH_FACTOR = 2;

/** Places fields side by side, and wraps them where one would be narrower than `minFieldWidth`. */
export function FieldRow({
  minFieldWidth,
  children,
}: PropsWithChildren<{ minFieldWidth: number }>) {
  const { hasLargeText } = useLayout();
  const flexBasis = minFieldWidth * (hasLargeText ? LARGE_TEXT_WIDTH_FACTOR : 1);
  return (
    <Row wrap gap="lg" align="flex-start">
      {Children.map(children, (field) => (
        <View style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>{field}</View>
      ))}
    </Row>
  );
}
