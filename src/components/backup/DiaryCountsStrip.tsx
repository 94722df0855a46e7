import type { DiaryCounts } from '../../domain/backup/diaryCounts';
import { inflectNoun } from '../../domain/text/formatCount';
import { StatStrip } from '../ui/StatStrip';

export function DiaryCountsStrip({ counts }: { counts: DiaryCounts }) {
  return (
    <StatStrip
      stats={[
        { label: inflectNoun(counts.swims, 'Swim'), value: String(counts.swims) },
        { label: inflectNoun(counts.sessions, 'Session'), value: String(counts.sessions) },
        { label: inflectNoun(counts.catches, 'Catch', 'Catches'), value: String(counts.catches) },
        { label: inflectNoun(counts.photos, 'Photo'), value: String(counts.photos) },
      ]}
    />
  );
}
