import { IdeaList } from '../components/ideas/IdeaList';
import { Illustration } from '../components/illustrations/Illustration';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { layoutStyles } from '../components/ui/layout';
import { StackScreen } from '../components/ui/Screen';
import { formatCount } from '../domain/text/formatCount';
import { openEntryForm } from '../hooks/openEntryForm';
import { useDiaryQuery } from '../hooks/useDiaryQuery';
import { listIdeas } from '../services/database/ideaRepository';

const NEW_IDEA_ACTION = {
  label: 'New idea',
  icon: 'plus',
  onPress: () => openEntryForm('idea', {}),
} as const;

export default function IdeasRoute() {
  const ideas = useDiaryQuery(listIdeas);
  if (ideas.length === 0)
    return (
      <StackScreen title="Ideas">
        <EmptyState
          illustration={<Illustration name="ideas" />}
          title="No ideas yet"
          hint="Write down what you noticed and what to try next, on the bank or at home."
          action={NEW_IDEA_ACTION}
        />
      </StackScreen>
    );
  return (
    <StackScreen
      title="Ideas"
      subtitle={formatCount(ideas.length, 'idea')}
      footer={<Button {...NEW_IDEA_ACTION} style={layoutStyles.fill} />}
    >
      <IdeaList ideas={ideas} />
    </StackScreen>
  );
}
