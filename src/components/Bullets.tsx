import type { ReactElement } from 'react';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** A bulleted list of sentences. */
export function Bullets({ points }: { points: readonly string[] }): ReactElement {
  return (
    <Stack role="list" gap="sm">
      {points.map((point, index) => (
        <Row key={index} role="listitem" align="flex-start">
          <Text aria-hidden tone="muted">
            •
          </Text>
          <Stack grow>
            <Text tone="neutral">{point}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
