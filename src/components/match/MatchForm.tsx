import { useWatch } from 'react-hook-form';

import { getCurrentEntryTime, snapToSessionStart } from '../../domain/entries/entryTime';
import { DURATION_NOTATION } from '../../domain/match/durationNotation';
import {
  createMatchSchema,
  DEFAULT_BEST_FISH_COUNT,
  DEFAULT_MATCH_FIELDS,
  EMPTY_MATCH_FIELDS,
  getMatch,
} from '../../domain/match/match';
import { isInRange } from '../../domain/numbers/range';
import {
  MATCH_BEST_FISH_COUNT_RANGE,
  MATCH_DURATION_RANGE_MINUTES,
  MATCH_SCORING_METHODS,
  type SessionWithLocation,
} from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useServices } from '../../hooks/useServices';
import { ChipField } from '../form/ChipField';
import { DateTimeField } from '../form/DateTimeField';
import { NumberField } from '../form/NumberField';
import { ChipGroup } from '../ui/ChipGroup';
import { FormScreen } from '../ui/FormScreen';
import { Column } from '../ui/layout';
import { createOptions } from '../ui/options';
import { RowGroup } from '../ui/RowGroup';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';
import { ClearFieldsButton } from './ClearFieldsButton';
import { MatchEndNotice } from './MatchEndNotice';
import { useSaveSessionFields } from './useSaveSessionFields';

const DURATION_OPTIONS = [3, 4, 5, 6, 12, 24, 48, 72].map((hours) => ({
  value: hours * 60,
  label: `${hours} h`,
}));
const SCORING_OPTIONS = createOptions(MATCH_SCORING_METHODS, {
  total_weight: 'Total weight',
  best_fish: 'Best fish',
});
const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function MatchForm({ session }: { session: SessionWithLocation }) {
  const { clock } = useServices();
  const saveFields = useSaveSessionFields(session);
  const { matchDurationMinutes } = session;
  const isNew = matchDurationMinutes === null;
  const form = useDiaryForm({
    schema: createMatchSchema(session),
    initialValues: isNew
      ? DEFAULT_MATCH_FIELDS[session.discipline]
      : { ...session, matchDurationMinutes },
    onSave: saveFields,
  });
  const { control, setValue } = form;
  const values = { ...session, ...useWatch({ control }) };
  const bestFishCount = values.matchBestFishCount ?? DEFAULT_BEST_FISH_COUNT;
  const hasDuration = isInRange(values.matchDurationMinutes ?? NaN, MATCH_DURATION_RANGE_MINUTES);
  const match = hasDuration ? getMatch(values) : null;

  function setHasOwnStart(hasOwnStart: boolean) {
    const initialStartAt =
      session.status === 'active'
        ? getCurrentEntryTime(session, clock.getTimestamp())
        : session.startAt;
    setValue('matchStartAt', hasOwnStart ? initialStartAt : null, CHANGE_OPTIONS);
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? 'Set up a match' : 'Edit match'}
      subtitle={joinParts([session.venueName, session.swimName])}
      headerAction={
        !isNew && (
          <ClearFieldsButton
            form={form}
            noun="match"
            onClear={() => saveFields(EMPTY_MATCH_FIELDS)}
          />
        )
      }
    >
      <Column gap="xs">
        <NumberField
          control={control}
          name="matchDurationMinutes"
          label="Duration"
          range={MATCH_DURATION_RANGE_MINUTES}
          notation={DURATION_NOTATION}
        />
        <ChipGroup
          label="Usual durations"
          options={DURATION_OPTIONS}
          value={values.matchDurationMinutes}
          onChange={(minutes) => setValue('matchDurationMinutes', minutes, CHANGE_OPTIONS)}
        />
      </Column>
      <ChipField
        control={control}
        name="matchScoring"
        label="Scoring"
        options={SCORING_OPTIONS}
        onValueChange={(scoring) => {
          const count = scoring === 'best_fish' ? bestFishCount : null;
          setValue('matchBestFishCount', count, CHANGE_OPTIONS);
        }}
      />
      {values.matchScoring === 'best_fish' && (
        <Stepper
          label="Fish that count"
          value={bestFishCount}
          valueText={String(bestFishCount)}
          unitText="heaviest"
          range={MATCH_BEST_FISH_COUNT_RANGE}
          step={1}
          onChange={(count) => setValue('matchBestFishCount', count, CHANGE_OPTIONS)}
        />
      )}
      <RowGroup>
        <SwitchRow
          title="Later start"
          subtitle="Count down from the all-in"
          value={values.matchStartAt !== null}
          onChange={setHasOwnStart}
        />
      </RowGroup>
      {values.matchStartAt !== null && (
        <DateTimeField
          control={control}
          name="matchStartAt"
          label="Match start"
          initialPickerTime={session.startAt}
          adjustTime={(at) => snapToSessionStart(at, session)}
        />
      )}
      {match && <MatchEndNotice match={match} session={session} />}
    </FormScreen>
  );
}
