import { SPECIES_LABELS } from '../../data/species';
import type { Timeline } from '../../domain/entries/timeline';
import { countSpecies } from '../../domain/session/countSpecies';
import type { SessionTotals } from '../../domain/session/getSessionTotals';
import { formatWeight } from '../../domain/units/formatWeight';
import { useSetting } from '../../hooks/useSetting';
import { DetailRow } from '../ui/DetailRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** Renders nothing when no fish was landed or lost. */
export function FishTotals({ timeline, totals }: { timeline: Timeline; totals: SessionTotals }) {
  const weightUnit = useSetting('weightUnit');
  const { fishCount, weighedFishCount, lostFishCount, averageWeightKg } = totals;
  if (fishCount + lostFishCount === 0) return null;
  return (
    <>
      <SectionHeader title="Catches" />
      <RowGroup>
        {countSpecies(timeline).map((count) => (
          <DetailRow
            key={count.species}
            label={SPECIES_LABELS[count.species]}
            value={String(count.fishCount)}
          />
        ))}
        {averageWeightKg !== null && weighedFishCount > 1 && (
          <DetailRow
            label={`Average of ${weighedFishCount} weighed`}
            value={formatWeight(averageWeightKg, weightUnit)}
          />
        )}
        {lostFishCount > 0 && <DetailRow label="Fish lost" value={String(lostFishCount)} />}
      </RowGroup>
    </>
  );
}
