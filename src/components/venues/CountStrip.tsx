import { Card } from '../ui/Card';
import { StatStrip } from '../ui/StatStrip';

/** `countsByNoun` maps a singular noun with a regular plural to its count. */
export function CountStrip({ countsByNoun }: { countsByNoun: Record<string, number> }) {
  const stats = Object.entries(countsByNoun).map(([noun, count]) => ({
    label: count === 1 ? noun : `${noun}s`,
    value: String(count),
  }));
  return (
    <Card hasPadding={false}>
      <StatStrip stats={stats} />
    </Card>
  );
}
