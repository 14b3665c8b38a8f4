import type { ReactElement } from 'react';
import { Pill, type PillProps, Row, Stack, Text } from '../../components';
import type { Person } from '../../types/employee';

/** The staff ID and job title, as they go under a name. */
export const personCaption = ({ staffId, jobTitle }: Person): string =>
  [staffId, jobTitle].filter(Boolean).join(' · ');

/** A table's first cell. */
export function PersonCell({
  person,
  pills = [],
}: {
  person: Person;
  pills?: readonly PillProps[];
}): ReactElement {
  return (
    <Stack gap="none" style={{ maxWidth: '100%' }}>
      <Text variant="label" numberOfLines={2}>
        {person.name}
      </Text>
      <Row wrap gap="xs">
        <Text variant="small" numberOfLines={1}>
          {personCaption(person)}
        </Text>
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </Row>
    </Stack>
  );
}
