import { openSessionTab } from '../../hooks/openSessionTab';
import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from '../ui/EmptyState';

interface NoCatchesProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function NoCatches({ isFiltered, onClearFilter }: NoCatchesProps) {
  const guidance = isFiltered
    ? {
        hint: 'Try a longer period or another venue.',
        action: { label: 'Clear filters', onPress: onClearFilter },
      }
    : {
        hint: 'Log your catches in a session to see which baits, spots and weather work.',
        action: { label: 'Go to Session', onPress: openSessionTab },
      };
  return (
    <EmptyState
      illustration={<Illustration name="analysis" />}
      title="No catches in this period"
      {...guidance}
    />
  );
}
