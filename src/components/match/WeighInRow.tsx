import { router } from 'expo-router';

import type { Timeline } from '../../domain/entries/timeline';
import { listFishWeightsKg } from '../../domain/match/listFishWeightsKg';
import { getSum } from '../../domain/numbers/getSum';
import type { Session } from '../../domain/session/session';
import { formatWeight } from '../../domain/units/formatWeight';
import { useSetting } from '../../hooks/useSetting';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Opens the weigh-in form, and shows how a saved weigh-in combines with singly weighed fish. */
export function WeighInRow({ session, timeline }: { session: Session; timeline: Timeline }) {
  const weightUnit = useSetting('weightUnit');
  const { keepnetWeightKg, keepnetIncludesWeighedFish } = session;
  const title =
    keepnetWeightKg === null ? 'Weigh in' : `Keepnet ${formatWeight(keepnetWeightKg, weightUnit)}`;

  function getSubtitle(): string {
    if (keepnetWeightKg === null) return 'Every fish adds to your score';
    const weightsKg = listFishWeightsKg(timeline);
    if (weightsKg.length === 0) return 'Weighed in';
    const weight = formatWeight(getSum(weightsKg), weightUnit);
    return `${keepnetIncludesWeighedFish ? 'Includes' : 'Plus'} ${weight} weighed singly`;
  }

  const subtitle = getSubtitle();
  return (
    <ListRow
      aria-label={`${title}. ${subtitle}`}
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon="scale" accent="highlight" />}
      onPress={() => router.navigate(`/sessions/${session.id}/weigh-in`)}
    />
  );
}
