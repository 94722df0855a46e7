import { useState, type ReactNode } from 'react';

import { Button } from './Button';

interface MoreDetailsProps {
  /** Pass true when one of the folded fields has a value. */
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** Folds optional fields. It never folds again, so that it cannot hide a field's error. */
export function MoreDetails({ isInitiallyExpanded = false, children }: MoreDetailsProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (isExpanded) return children;
  return (
    <Button
      label="More details"
      icon="chevron-down"
      variant="text"
      isCompact
      onPress={() => setIsExpanded(true)}
    />
  );
}
