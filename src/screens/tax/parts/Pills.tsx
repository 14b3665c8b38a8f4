import type { ReactElement } from 'react';
import { Pill, type PillProps, Row } from '../../../components';

export function Pills({ pills }: { pills: readonly PillProps[] }): ReactElement {
  return (
    <Row wrap gap="xs" style={{ maxWidth: '100%' }}>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </Row>
  );
}
