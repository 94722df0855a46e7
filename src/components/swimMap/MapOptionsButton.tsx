import { useState } from 'react';

import { INTERPOLATION_METHODS, type InterpolationMethod } from '../../domain/settings/settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { createOptions, type Option } from '../ui/options';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

const SURFACE_OPTIONS = createOptions(INTERPOLATION_METHODS, {
  idw: 'Standard',
  kriging: 'Smooth',
});
const SURFACE_HINTS: Record<InterpolationMethod, string> = {
  idw: 'Averages nearby readings; softens bars and holes.',
  kriging: 'Follows bars and channels between your lines.',
};
const EXAGGERATION_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Auto' },
  ...[1, 3, 6, 12].map((factor) => ({ value: factor, label: `×${factor}` })),
];

function MapOptionsSheet({ onClose }: { onClose: () => void }) {
  const updateSettings = useUpdateSettings();
  const method = useSetting('interpolationMethod');
  return (
    <Sheet title="Map options" onClose={onClose}>
      <RowGroup>
        <SwitchRow
          title="Markers"
          leading={<IconTile icon="shape-outline" />}
          value={useSetting('showMarkers')}
          onChange={(showMarkers) => updateSettings({ showMarkers })}
        />
        <SwitchRow
          title="Contours"
          leading={<IconTile icon="waves" />}
          value={useSetting('showContours')}
          onChange={(showContours) => updateSettings({ showContours })}
        />
        <SwitchRow
          title="Depth labels"
          leading={<IconTile icon="numeric" />}
          value={useSetting('showDepthLabels')}
          onChange={(showDepthLabels) => updateSettings({ showDepthLabels })}
        />
      </RowGroup>
      <Field label="Surface" hint={SURFACE_HINTS[method]}>
        <SegmentedControl
          label="Surface"
          options={SURFACE_OPTIONS}
          value={method}
          onChange={(interpolationMethod) => updateSettings({ interpolationMethod })}
        />
      </Field>
      <Field label="Vertical exaggeration in 3D">
        <SegmentedControl
          label="Vertical exaggeration"
          options={EXAGGERATION_OPTIONS}
          value={useSetting('verticalExaggeration')}
          onChange={(verticalExaggeration) => updateSettings({ verticalExaggeration })}
        />
      </Field>
    </Sheet>
  );
}

export function MapOptionsButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="layers-outline" label="Map options" onPress={() => setIsOpen(true)} />
      {isOpen && <MapOptionsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
