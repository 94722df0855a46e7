import { ScrollView } from 'react-native';

import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layout';

interface ErrorStateProps {
  title: string;
  hint: string;
  onRetry: () => void;
}

export function ErrorState({ title, hint, onRetry }: ErrorStateProps) {
  return (
    <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        hint={hint}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}
