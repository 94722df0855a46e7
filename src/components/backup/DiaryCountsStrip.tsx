import type { DiaryCounts } from '../../domain/backup/diaryCounts';
import { StatStrip } from '../ui/StatStrip';

export function DiaryCountsStrip({ counts }: { counts: DiaryCounts }) {
  return (
    <StatStrip
      stats={[
        { label: 'Swims', value: String(counts.swims) },
        { label: 'Sessions', value: String(counts.sessions) },
        { label: 'Catches', value: String(counts.catches) },
        { label: 'Photos', value: String(counts.photos) },
      ]}
    />
  );
}
