import type { DiaryCounts } from '../../domain/backup/diaryCounts';
import { StatStrip } from '../ui/StatStrip';

export function DiaryCountsStrip({ counts }: { counts: DiaryCounts }) {
  return (
    <StatStrip
      stats={[
        { label: counts.swims === 1 ? 'Swim' : 'Swims', value: String(counts.swims) },
        { label: counts.sessions === 1 ? 'Session' : 'Sessions', value: String(counts.sessions) },
        { label: counts.catches === 1 ? 'Catch' : 'Catches', value: String(counts.catches) },
        { label: counts.photos === 1 ? 'Photo' : 'Photos', value: String(counts.photos) },
      ]}
    />
  );
}
