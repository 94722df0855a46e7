import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { Reading } from '../../domain/readings/reading';
import type { Swim } from '../../domain/venues/swim';

export interface MapContent {
  swim: Swim;
  readings: readonly Reading[];
  hotspots: readonly Hotspot[];
}

interface RodLine {
  rodNo: number;
  hotspotId: string;
}

export interface MapViewProps extends MapContent {
  selectedHotspotId: string | null;
  rodLines: readonly RodLine[];
  /** A change returns the view to its initial framing. */
  resetCount: number;
  onReadingPress: (readingId: string) => void;
  onHotspotPress: (hotspotId: string) => void;
  onBackgroundPress: () => void;
}
