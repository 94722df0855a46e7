import { router } from 'expo-router';

import { SINK_RATE_DISPLAY_UNITS } from '../../domain/readings/countdown';
import { formatCastAdvance } from '../../domain/readings/nextCast';
import {
  CAST_ADVANCES_WRAPS,
  DEPTH_ENTRY_MODES,
  type Settings,
} from '../../domain/settings/settings';
import { formatQuantity } from '../../domain/units/formatQuantity';
import type { Swim } from '../../domain/venues/swim';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { saveRow } from '../../services/database/rows';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { createOptions } from '../ui/options';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { DistanceModeControl } from '../venues/DistanceModeControl';

const ADVANCE_LABEL = 'After each save, move';
const DEPTH_MODE_LABEL = 'Find the depth by';
const DEPTH_MODE_OPTIONS = createOptions(DEPTH_ENTRY_MODES, {
  float: 'Float',
  countdown: 'Count-down',
});

export function CastOptionsSheet({ swim, onClose }: { swim: Swim; onClose: () => void }) {
  const updateSettings = useUpdateSettings();
  const tryWriteDiary = useTryWriteDiary();
  const lengthUnit = useSetting('lengthUnit');
  const castAdvanceWraps = useSetting('castAdvanceWraps');
  const depthEntryMode = useSetting('depthEntryMode');
  const sinkRateMPerSecond = useSetting('sinkRateMPerSecond');
  const isLeftHanded = useSetting('isLeftHanded');
  const advanceOptions = CAST_ADVANCES_WRAPS.map((value) => ({
    value,
    label: formatCastAdvance(swim.distanceMode, { lengthUnit, castAdvanceWraps: value }),
  }));

  function openCalibration() {
    onClose();
    router.navigate('/sink-rate');
  }

  function changeDepthEntryMode(mode: Settings['depthEntryMode']) {
    const isSaved = updateSettings({ depthEntryMode: mode });
    if (isSaved && mode === 'countdown' && sinkRateMPerSecond === null) openCalibration();
  }

  return (
    <Sheet title="Cast options" onClose={onClose}>
      <DistanceModeControl
        value={swim.distanceMode}
        onChange={(distanceMode) =>
          tryWriteDiary((database) => saveRow(database, 'swims', { ...swim, distanceMode }))
        }
      />
      <Field label={ADVANCE_LABEL} hint="Choose minus if you drag the float towards the bank.">
        <ChipGroup
          label={ADVANCE_LABEL}
          options={advanceOptions}
          value={castAdvanceWraps}
          onChange={(value) => updateSettings({ castAdvanceWraps: value })}
        />
      </Field>
      <Field label={DEPTH_MODE_LABEL}>
        <SegmentedControl
          label={DEPTH_MODE_LABEL}
          options={DEPTH_MODE_OPTIONS}
          value={depthEntryMode}
          onChange={changeDepthEntryMode}
        />
      </Field>
      <RowGroup>
        {depthEntryMode === 'countdown' && (
          <ListRow
            title="Sink rate"
            subtitle={
              sinkRateMPerSecond === null
                ? 'Not calibrated'
                : formatQuantity(sinkRateMPerSecond, SINK_RATE_DISPLAY_UNITS[lengthUnit])
            }
            leading={<IconTile icon="timer-cog-outline" />}
            onPress={openCalibration}
          />
        )}
        <SwitchRow
          title="Left-handed layout"
          leading={<IconTile icon="hand-back-left-outline" />}
          value={isLeftHanded}
          onChange={(value) => updateSettings({ isLeftHanded: value })}
        />
      </RowGroup>
    </Sheet>
  );
}
