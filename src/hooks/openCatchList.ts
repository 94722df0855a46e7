import { router } from 'expo-router';

import type { AnalysisFilter } from '../domain/analysis/analysisFilter';
import type { CatchListRequest, CatchSelection } from '../domain/analysis/catchSelection';

export function openCatchList(
  title: string,
  filter: AnalysisFilter,
  selection: CatchSelection,
): void {
  const request: CatchListRequest = { title, filter, selection };
  // useLocalSearchParams decodes a parameter a second time, which would alter "50%50 mix".
  const json = JSON.stringify(request).replaceAll('%', '\\u0025');
  router.navigate({ pathname: '/findings/catches', params: { request: json } });
}
