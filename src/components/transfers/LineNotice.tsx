import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';

export interface LineNoticeProps {
  text: string;
  isWarning?: boolean;
}

export function LineNotice({ text, isWarning = false }: LineNoticeProps) {
  return (
    <Row gap="xs" align="flex-start">
      {isWarning && <Icon name="warning" size={16} color="amber" />}
      <Text variant="secondary" color={isWarning ? 'amber' : 'muted'} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
