import type { ReactNode } from 'react';

import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { SetupDimension } from '../../domain/analysis/catchSelection';
import { hasRecordedGroup, type CatchGroup } from '../../domain/analysis/groupTotals';
import { openCatchList } from '../../hooks/openCatchList';
import { BarList, type Bar } from '../charts/BarList';
import { ChartHint } from './ChartHint';
import { SETUP_PRESENTATIONS } from './setupPresentations';

interface CountBarsProps {
  /** The dimension of the groups' `values`. */
  dimension: SetupDimension;
  groups: readonly CatchGroup[];
  filter: AnalysisFilter;
  /** Shown instead of the bars when nothing is recorded. */
  hint: string;
  renderLeading?: (group: CatchGroup) => ReactNode;
}

export function CountBars({ dimension, groups, filter, hint, renderLeading }: CountBarsProps) {
  if (!hasRecordedGroup(groups)) return <ChartHint message={hint} />;

  const bars = groups.map((group): Bar => {
    const { key, label, values, fishCount, lostCount } = group;
    return {
      label,
      leading: renderLeading?.(group),
      value: fishCount,
      lostValue: lostCount,
      figure: String(fishCount),
      detail: dimension === 'rig' ? `${fishCount} landed · ${lostCount} lost` : undefined,
      accent: key === null ? 'textMuted' : SETUP_PRESENTATIONS[dimension].accent,
      onPress:
        fishCount > 0 ? () => openCatchList(label, filter, { dimension, values }) : undefined,
    };
  });
  return <BarList bars={bars} unit="fish" />;
}
