import { router } from 'expo-router';

import { SINK_RATE_DISPLAY_UNITS } from '../../domain/readings/countdown';
import { DEPTH_ENTRY_MODES, type Settings } from '../../domain/settings/settings';
import { formatQuantity } from '../../domain/units/formatQuantity';
import type { Swim } from '../../domain/venues/swim';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { saveRow } from '../../services/database/rows';
import { Field } from '../ui/Field';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { createOptions } from '../ui/options';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { DistanceModeControl } from '../venues/DistanceModeControl';
import { CastAdvanceControl } from './CastAdvanceControl';

const DEPTH_MODE_LABEL = 'Find the depth by';
const DEPTH_MODE_OPTIONS = createOptions(DEPTH_ENTRY_MODES, {
  float: 'Float',
  countdown: 'Count-down',
});

export function CastOptionsSheet({ swim, onClose }: { swim: Swim; onClose: () => void }) {
  const updateSettings = useUpdateSettings();
  const tryWriteDiary = useTryWriteDiary();
  const lengthUnit = useSetting('lengthUnit');
  const depthEntryMode = useSetting('depthEntryMode');
  const sinkRateMPerSecond = useSetting('sinkRateMPerSecond');
  const isLeftHanded = useSetting('isLeftHanded');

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
      <CastAdvanceControl distanceMode={swim.distanceMode} />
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
