import { type ReactElement, type ReactNode, useState } from 'react';
import { Button, Stack } from '../../../components';
import { useT } from '../../../i18n/useT';

interface PagedProps<Item> {
  items: readonly Item[];
  first?: number;
  children: (shown: readonly Item[]) => ReactNode;
}

const EACH_STEP = 50;

/** The start of a list that shares its page with others, and a button for more of it. */
export function Paged<Item>({ items, first = 20, children }: PagedProps<Item>): ReactElement {
  const t = useT();
  const [count, setCount] = useState(first);
  const left = items.length - count;
  return (
    <Stack gap="sm">
      {children(items.slice(0, count))}
      {left > 0 && (
        <Button
          kind="text"
          label={t('importing.more', { left })}
          onPress={() => setCount(count + EACH_STEP)}
        />
      )}
    </Stack>
  );
}
