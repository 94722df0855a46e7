import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import { RATE_ROD_HOURS } from '../../domain/analysis/catchRate';
import { ROD_DIMENSIONS, type SetupDimension } from '../../domain/analysis/catchSelection';
import { hasRecordedGroup } from '../../domain/analysis/groupTotals';
import { openCatchList } from '../../hooks/openCatchList';
import { useDeferredDiaryQuery } from '../../hooks/useDeferredDiaryQuery';
import { listRateGroups } from '../../services/analysis/setupGroups';
import { BarList, type Bar } from '../charts/BarList';
import { Text } from '../ui/Text';
import { ChartHint } from './ChartHint';
import { createRateBar } from './createRateBar';
import { LoadingFigures } from './LoadingFigures';
import { SETUP_PRESENTATIONS } from './setupPresentations';

interface RateBarsProps {
  dimension: SetupDimension;
  filter: AnalysisFilter;
  nowMs: number;
}

export function RateBars({ dimension, filter, nowMs }: RateBarsProps) {
  const groups = useDeferredDiaryQuery(listRateGroups, filter, dimension, nowMs);
  const { accent, rateHint } = SETUP_PRESENTATIONS[dimension];
  if (!groups) return <LoadingFigures />;
  if (!hasRecordedGroup(groups)) return <ChartHint message={rateHint} />;

  const bars = groups.map((group): Bar => {
    const selection = { dimension: ROD_DIMENSIONS[dimension], values: group.values };
    return {
      ...createRateBar(group, RATE_ROD_HOURS, 'rod-hour'),
      label: group.label,
      accent: group.key === null ? 'textMuted' : accent,
      onPress:
        group.fishCount > 0 ? () => openCatchList(group.label, filter, selection) : undefined,
    };
  });
  return (
    <>
      <BarList bars={bars} unit={`fish per ${RATE_ROD_HOURS} rod-hours`} />
      <Text variant="secondary" color="textMuted">
        {`Fish per ${RATE_ROD_HOURS} rod-hours, from logged casts.`}
      </Text>
    </>
  );
}
