import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Timeline } from '../../domain/entries/timeline';
import { getMatchScore } from '../../domain/match/getMatchScore';
import type { Match } from '../../domain/match/match';
import type { Session } from '../../domain/session/session';
import { formatWeight } from '../../domain/units/formatWeight';
import { useSetting } from '../../hooks/useSetting';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { describeImprovement, describeScore } from './describeMatchScore';
import { MatchCountdown } from './MatchCountdown';

interface MatchStandingProps {
  session: Session;
  match: Match;
  timeline: Timeline;
}

/** The countdown and the running score. */
export function MatchStanding({ session, match, timeline }: MatchStandingProps) {
  const weightUnit = useSetting('weightUnit');
  const score = getMatchScore(match, session, timeline);
  const { bestFishCount } = match;
  const hasWeighIn = session.keepnetWeightKg !== null;
  const { label, value } = describeScore(score, match, hasWeighIn, weightUnit);

  return (
    <Column style={styles.container}>
      <MatchCountdown
        session={session}
        match={match}
        runningHint={
          bestFishCount === null ? null : describeImprovement(score, bestFishCount, weightUnit)
        }
      >
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.score}>
          <Text variant="stat" color="highlight">
            {value}
          </Text>
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label="Edit match"
          onPress={() => router.navigate(`/sessions/${session.id}/match`)}
        />
      </MatchCountdown>
      {score.bestWeightsKg.length > 0 && (
        <Row gap="xs" style={styles.weights}>
          {score.bestWeightsKg.map((weightKg, index) => (
            <Badge key={index} label={formatWeight(weightKg, weightUnit)} />
          ))}
        </Row>
      )}
      {score.excludedFishCount > 0 && (
        <Text variant="secondary" color="textMuted">
          {`Not counted: ${score.excludedFishCount} fish outside the match time`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.md },
  score: { flexGrow: 1, flexShrink: 1 },
  weights: { flexWrap: 'wrap' },
});
