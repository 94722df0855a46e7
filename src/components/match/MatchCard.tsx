import type { Timeline } from '../../domain/entries/timeline';
import { getMatch } from '../../domain/match/match';
import type { Session } from '../../domain/session/session';
import { RowGroup } from '../ui/RowGroup';
import { MatchStanding } from './MatchStanding';
import { WeighInRow } from './WeighInRow';

/** Renders nothing unless `session` is a match or has a weigh-in. */
export function MatchCard({ session, timeline }: { session: Session; timeline: Timeline }) {
  const match = getMatch(session);
  const hasWeighIn = session.keepnetWeightKg !== null;
  if (!match && !hasWeighIn) return null;

  const isScoredByTotalWeight = match?.bestFishCount === null;
  return (
    <RowGroup>
      {match && <MatchStanding session={session} match={match} timeline={timeline} />}
      {(hasWeighIn || isScoredByTotalWeight) && (
        <WeighInRow session={session} timeline={timeline} />
      )}
    </RowGroup>
  );
}
