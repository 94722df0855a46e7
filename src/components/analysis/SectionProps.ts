import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';

export interface SectionProps {
  filter: AnalysisFilter;
  /** The end of the active session's rod-hours and pressure trend. */
  nowMs: number;
}
