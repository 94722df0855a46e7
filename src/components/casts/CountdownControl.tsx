import { router } from 'expo-router';

import { getCountdownDepth } from '../../domain/readings/countdown';
import { useSetting } from '../../hooks/useSetting';
import { Button } from '../ui/Button';
import { CountdownButton } from './CountdownButton';
import type { CastDraft } from './useCastEntry';

interface CountdownControlProps {
  sinkDurationSeconds: number | null;
  onChange: (changes: Partial<CastDraft>) => void;
}

/** Sets the draft's depth from a count-down, or leads to the calibration while there is no rate. */
export function CountdownControl({ sinkDurationSeconds, onChange }: CountdownControlProps) {
  const sinkRateMPerSecond = useSetting('sinkRateMPerSecond');
  if (sinkRateMPerSecond === null) {
    return (
      <Button
        label="Calibrate the count-down"
        icon="timer-cog-outline"
        variant="secondary"
        onPress={() => router.navigate('/sink-rate')}
      />
    );
  }
  return (
    <CountdownButton
      value={sinkDurationSeconds}
      onChange={(seconds) =>
        onChange({
          sinkDurationSeconds: seconds,
          ...getCountdownDepth(seconds, sinkRateMPerSecond),
        })
      }
    />
  );
}
