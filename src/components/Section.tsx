import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** The small capital heading over a group, with room for an action at its end. */
export function SectionLabel({ children, action }: { children: string; action?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <Text variant="overline" level={2}>
        {children}
      </Text>
      {action}
    </Row>
  );
}

/** A SectionLabel kept close to what it heads. */
export function Section(props: { title: string; action?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <SectionLabel action={props.action}>{props.title}</SectionLabel>
      {props.children}
    </Stack>
  );
}
