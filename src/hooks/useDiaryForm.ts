import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { AnyObjectSchema, ObjectSchema } from 'yup';
import { createStore, type StoreApi } from 'zustand';

import { playSaveHaptic } from '../services/haptics';
import { yieldToEventLoop } from '../services/yieldToEventLoop';
import { navigateBack } from './navigateBack';
import { useConfirmation } from './useConfirmation';

export interface DiaryFormOptions<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  /** Read on mount only. An omitted field starts with its schema default, or null. */
  initialValues: Partial<NoInfer<Values>>;
  /** Commits the validated `values`. When it throws or rejects, the form stays open. */
  onSave: (values: NoInfer<Values>) => unknown;
  /** Leaves the form after the commit; the default navigates back. */
  onSaved?: (values: NoInfer<Values>) => void;
  /** Called when the angler confirms discarding the changes. */
  onDiscard?: () => void;
}

type PendingStatus = 'saving' | 'deleting';
export type CommitStatus = 'editing' | PendingStatus | 'committed' | 'failed';

export interface DiaryForm<Values extends FieldValues> extends UseFormReturn<Values> {
  statusStore: StoreApi<CommitStatus>;
  submitForm: () => Promise<void>;
  /** Runs another write that ends the form, such as a delete, then `leaveForm` (default: back). */
  commitAndLeave: (
    pendingStatus: PendingStatus,
    commitChange: () => unknown,
    leaveForm?: () => void,
  ) => Promise<void>;
}

/**
 * A form whose values are stored values: metric, with null for an empty field.
 * It saves at most once, reports a failed save, and asks before discarding changes.
 */
export function useDiaryForm<Values extends FieldValues>({
  schema,
  initialValues,
  onSave,
  onSaved = navigateBack,
  onDiscard,
}: DiaryFormOptions<Values>): DiaryForm<Values> {
  // useForm mutates the `formState` of its result, so React Compiler would return a stale copy.
  'use no memo';
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [defaultValues] = useState(() => createDefaultValues(schema, initialValues));
  const form = useForm<Values>({
    defaultValues,
    resolver: yupResolver(schema as AnyObjectSchema),
  });
  // A store, so that handlers read the status at once and a change renders only the form's footer.
  const [statusStore] = useState(() => createStore<CommitStatus>(() => 'editing'));
  const isEditable = () => ['editing', 'failed'].includes(statusStore.getState());

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (statusStore.getState() === 'committed') return navigation.dispatch(data.action);
    if (!isEditable()) return;
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: () => {
        onDiscard?.();
        navigation.dispatch(data.action);
      },
    });
  });

  async function commitAndLeave(
    pendingStatus: PendingStatus,
    commitChange: () => unknown,
    leaveForm = navigateBack,
  ) {
    if (!isEditable()) return;
    statusStore.setState(pendingStatus);
    // The write and the next screen's render block the thread, so the status is drawn first.
    await yieldToEventLoop();
    try {
      await commitChange();
    } catch (error) {
      console.warn('commitChange failed', error);
      return statusStore.setState('failed');
    }
    statusStore.setState('committed');
    playSaveHaptic();
    leaveForm();
  }

  function submitForm() {
    Keyboard.dismiss();
    return form.handleSubmit((values) =>
      commitAndLeave(
        'saving',
        () => onSave(values),
        () => onSaved(values),
      ),
    )();
  }

  return { ...form, statusStore, submitForm, commitAndLeave };
}

function createDefaultValues<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  initialValues: Partial<Values>,
) {
  const entries = Object.entries(schema.getDefault()).map(([name, defaultValue]) => [
    name,
    initialValues[name] ?? defaultValue ?? null,
  ]);
  return Object.fromEntries(entries) as DefaultValues<Values>;
}
