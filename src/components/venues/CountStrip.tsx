import { inflectNoun } from '../../domain/text/formatCount';
import { Card } from '../ui/Card';
import { StatStrip } from '../ui/StatStrip';

/** `countsByNoun` maps a singular noun with a regular plural to its count. */
export function CountStrip({ countsByNoun }: { countsByNoun: Record<string, number> }) {
  const stats = Object.entries(countsByNoun).map(([noun, count]) => ({
    label: inflectNoun(count, noun),
    value: String(count),
  }));
  return (
    <Card hasPadding={false}>
      <StatStrip stats={stats} />
    </Card>
  );
}
