import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { pickRigComponents } from '../domain/rigs/pickRigComponents';
import type { RigEntry } from '../domain/rigs/rigEntry';
import {
  createTemplateSnapshot,
  findTemplateIdByName,
  getNewRigEntryValues,
  rigEntryFormSchema,
  type RigEntryFormValues,
} from '../domain/rigs/rigEntryForm';
import type { Session } from '../domain/session/session';
import { getTimeline } from '../services/database/entryRepository';
import { listRigTemplates } from '../services/database/rigRepository';
import { findRow } from '../services/database/rows';
import { saveRigEntries } from '../services/database/saveRigEntries';
import { navigateBack } from './navigateBack';
import { useDiaryQuery } from './useDiaryQuery';
import { useEntryForm } from './useEntryForm';
import { useServices } from './useServices';
import { useStores } from './useStores';

const EMPTY_COMPONENTS = { ...pickRigComponents({}), isCopy: false };
const EMPTY_RIG = { ...EMPTY_COMPONENTS, rigName: '', rigTemplateId: null };

/** The state of the Rig form. `usePutRigOnRod` sets the route parameters that it reads. */
export function useRigEntryForm(session: Session, entry: RigEntry | null, rodNo: number | null) {
  const services = useServices();
  const { writeDiary } = useStores();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params = useLocalSearchParams<{ rigTemplateId?: string; pickedTemplateId?: string }>();
  const templates = useDiaryQuery(listRigTemplates, session.discipline);

  function findTemplate(templateId: string | null | undefined) {
    return templates.find(({ id }) => id === templateId) ?? null;
  }

  const [initialValues] = useState(() => {
    if (entry) return { ...entry, rodNumbers: [entry.rodNo] };
    const timeline = getTimeline(services.database, session.id);
    return getNewRigEntryValues(
      timeline,
      session.discipline,
      rodNo,
      findTemplate(params.rigTemplateId),
    );
  });
  const form = useEntryForm(session, {
    schema: rigEntryFormSchema,
    initialValues,
    onSave: (values) => writeDiary(() => saveRigEntries(services, values, session.discipline)),
    onSaved: () => (params.rigTemplateId ? router.dismissTo('/session') : navigateBack()),
  });

  const [selectedId, isCopy] = useWatch({
    control: form.control,
    name: ['rigTemplateId', 'isCopy'],
  });
  // Null also when the template was deleted from the rig box while this form was open.
  const rigTemplateId = findTemplate(selectedId)?.id ?? null;

  function replaceValues(values: Partial<RigEntryFormValues>) {
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
  }

  /** Replaces the name and every component; a null `templateId` clears them. */
  function selectTemplate(templateId: string | null) {
    // On the return from the rig box, `templates` still lacks the changes made there.
    const template = findRow(services.database, 'rigTemplates', templateId);
    replaceValues(template ? createTemplateSnapshot(template) : EMPTY_RIG);
  }

  function linkTemplateByName(rigName: string | null) {
    const templateId = findTemplateIdByName(rigName ?? '', initialValues, templates);
    form.setValue('rigTemplateId', templateId, { shouldDirty: true });
  }

  const consumePickedTemplate = useEffectEvent((templateId: string) => {
    selectTemplate(templateId);
    navigation.setParams({ pickedTemplateId: undefined });
  });
  useEffect(() => {
    if (params.pickedTemplateId) consumePickedTemplate(params.pickedTemplateId);
  }, [params.pickedTemplateId]);

  return {
    form,
    templates,
    rigTemplateId,
    /** True when a rig without a template has components that were copied from another rig. */
    hasInheritedComponents: isCopy && rigTemplateId === null,
    selectTemplate,
    clearComponents: () => replaceValues(EMPTY_COMPONENTS),
    linkTemplateByName,
  };
}
