import type { ReactNode } from 'react';

import type { AccentName } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  accent?: AccentName;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
  onClose: () => void;
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ title, actions, children, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <RowGroup>
        {actions.map(({ label, description, icon, accent, onPress }) => (
          <ListRow
            key={label}
            aria-label={label}
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} accent={accent} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
