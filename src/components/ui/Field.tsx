import type { ReactNode } from 'react';

import { Column } from './layout';
import { Text } from './Text';

interface FieldProps {
  label: string;
  /** Shown below the control unless there is an `error`. */
  hint?: string | null;
  error?: string | null;
  children: ReactNode;
}

/** The label above a form control and the message below it. */
export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
