import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { typography } from '@/constants/theme';

/** The advance of a bold tabular digit of Inter, in ems. */
const DIGIT_WIDTH = 0.63;

/** Shrinks the figure to fit on one line, since a wrapped or truncated amount would be misread. */
export function FittedFigure({ value }: { value: string }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const preferredSize = typography.figureLarge.fontSize * fontScale;
  const fontSize = Math.min(preferredSize, width / (value.length * DIGIT_WIDTH));
  return (
    <View
      style={styles.figure}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Text
        variant="figureLarge"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: preferredSize * 1.3 }}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1 } });
