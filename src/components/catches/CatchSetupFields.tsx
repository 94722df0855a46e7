import type { Catch } from '../../domain/catches/catch';
import type { Timeline } from '../../domain/entries/timeline';
import type { Session } from '../../domain/session/session';
import { useBaitSuggestions } from '../../hooks/useBaitSuggestions';
import { useCatchSetup } from '../../hooks/useCatchSetup';
import type { DiaryForm } from '../../hooks/useDiaryForm';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listRecentRigNames } from '../../services/database/suggestionRepository';
import { HotspotField } from '../form/HotspotField';
import { TextField } from '../form/TextField';

interface CatchSetupFieldsProps {
  form: DiaryForm<Catch>;
  session: Session;
  timeline: Timeline;
  /** The edited catch or the restored draft; null for a new catch. */
  initialCatch: Catch | null;
}

/** The three fields that follow the rod and the time. */
export function CatchSetupFields({ form, session, timeline, initialCatch }: CatchSetupFieldsProps) {
  const { control } = form;
  const { overrideField, overrideRig } = useCatchSetup(form, timeline, initialCatch);
  const baitSuggestions = useBaitSuggestions(session.discipline);
  const rigSuggestions = useDiaryQuery(listRecentRigNames, session.discipline);
  return (
    <>
      <HotspotField
        control={control}
        name="hotspotId"
        swimId={session.swimId}
        onValueChange={() => overrideField('hotspotId')}
      />
      <TextField
        control={control}
        name="bait"
        label="Bait"
        placeholder="What it took"
        suggestions={baitSuggestions}
        onValueChange={() => overrideField('bait')}
      />
      <TextField
        control={control}
        name="rig"
        label="Rig"
        placeholder="What hooked it"
        suggestions={rigSuggestions}
        onValueChange={overrideRig}
      />
    </>
  );
}
