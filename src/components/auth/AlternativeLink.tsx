import { type Action, Button, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** A question and its link, directly under a form's primary button. */
export function AlternativeLink({ prompt, ...action }: Action & { prompt: string }) {
  return (
    <Row gap="none" justify="center" wrap style={{ marginTop: -spacing.sm }}>
      <Text color="secondary">{prompt}</Text>
      <Button variant="text" {...action} />
    </Row>
  );
}
