import type { Timestamp } from '../time/timestamp';

/** The totals of the entries that refer to one hotspot. */
export interface HotspotRecord {
  catchCount: number;
  /** Null when no catch was weighed. */
  maxWeightKg: number | null;
  feedingCount: number;
  /** The feedings whose quantityKg is null, and which feedQuantityKg therefore omits. */
  unweighedFeedingCount: number;
  feedQuantityKg: number;
  rodEventCount: number;
  /** Null when no entry refers to the hotspot. */
  lastFishedAt: Timestamp | null;
}
