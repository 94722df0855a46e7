import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { RigPatternCard } from '../../components/rigs/RigPatternCard';
import { DISCIPLINE_OPTIONS } from '../../components/session/disciplineOptions';
import { Button } from '../../components/ui/Button';
import { layoutStyles } from '../../components/ui/layout';
import { StackScreen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { RIG_PATTERN_GUIDES } from '../../data/rigPatterns';
import { RIG_PATTERNS } from '../../domain/rigs/rigComponents';
import { useActiveSession } from '../../hooks/useActiveSession';

const INITIAL_CARD_COUNT = 5;

export default function RigPatternsRoute() {
  const [discipline, setDiscipline] = useState(useActiveSession()?.discipline ?? 'carp');
  return (
    <StackScreen
      title="Choose a pattern"
      subtitle="You can change every part"
      footer={
        <Button
          label="Start from scratch"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/rigs/new', params: { discipline } })}
          style={layoutStyles.fill}
        />
      }
    >
      <FlatList
        data={RIG_PATTERNS.filter(
          (pattern) => RIG_PATTERN_GUIDES[pattern].discipline === discipline,
        )}
        keyExtractor={(pattern) => pattern}
        initialNumToRender={INITIAL_CARD_COUNT}
        renderItem={({ item: pattern }) => (
          <RigPatternCard
            pattern={pattern}
            onPress={() => router.navigate({ pathname: '/rigs/new', params: { pattern } })}
          />
        )}
        ListHeaderComponent={
          <SegmentedControl
            label="Style"
            options={DISCIPLINE_OPTIONS}
            value={discipline}
            onChange={setDiscipline}
          />
        }
        contentContainerStyle={layoutStyles.scrollContent}
      />
    </StackScreen>
  );
}
