import type { ReactNode } from 'react';

import type { IconName } from './Icon';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  'aria-label'?: string;
  icon?: IconName;
  leading?: ReactNode;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
