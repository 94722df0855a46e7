import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useRow } from '../../hooks/useRow';
import type { BoundFieldProps } from '../form/BoundFieldProps';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SwimPicker } from './SwimPicker';

export function SwimField<Values extends FieldValues>({
  control,
  name,
  label,
}: BoundFieldProps<Values, string>) {
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const swim = useRow('swims', field.value);
  const venue = useRow('venues', swim?.venueId);
  const title = swim?.name ?? 'Choose a swim';
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Card hasPadding={false}>
        <ListRow
          aria-label={`${label}: ${title}`}
          title={title}
          subtitle={venue?.name}
          leading={<IconTile icon="map-marker-outline" />}
          trailing={<Icon name="chevron-down" color="textMuted" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <SwimPicker
          title="Where did you fish?"
          shouldNavigateBack
          onPick={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
