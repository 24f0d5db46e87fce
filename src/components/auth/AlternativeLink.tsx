import { type Action, Button, Row, Text } from '@/components/ui';

/** Leads from Sign in to Create account, and back. */
export function AlternativeLink({ prompt, ...action }: Action & { prompt: string }) {
  return (
    <Row gap="none" justify="center" wrap>
      <Text color="secondary">{prompt}</Text>
      <Button variant="text" {...action} />
    </Row>
  );
}
