import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../i18n/useT';
import { useFeedback } from '../contexts/feedback';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface RowAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  danger?: boolean;
}

/** Runs an action, and shows its failure if it has one. */
export function useRunAction(): (action: RowAction) => void {
  const { showFailure } = useFeedback();
  return (action) => void Promise.resolve(action.onPress()).catch(showFailure);
}

/** The "⋮" button, named "Actions for {title}", and the list that it opens. */
export function ActionMenu({
  title,
  actions,
}: {
  title: string;
  actions: readonly RowAction[];
}): ReactElement {
  const t = useT();
  const run = useRunAction();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t('common.actionsFor', { name: title })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)} list>
          <View>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                tone={action.danger ? 'danger' : 'info'}
                chevron={false}
                onPress={() => {
                  setOpen(false);
                  run(action);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
