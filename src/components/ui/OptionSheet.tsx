import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { Option, OptionValue } from './options';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice picker that closes on selection. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.icon ? <IconTile icon={option.icon} /> : option.leading}
            trailing={option.value === value ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
