import { useWatch } from 'react-hook-form';

import { listFishWeightsKg } from '../../domain/match/listFishWeightsKg';
import { createWeighInSchema, EMPTY_WEIGH_IN_FIELDS } from '../../domain/match/weighIn';
import { getSum } from '../../domain/numbers/getSum';
import { getTotalWeightKg } from '../../domain/session/getTotalWeightKg';
import { KEEPNET_WEIGHT_RANGE_KG, type SessionWithLocation } from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import { formatOptionalWeight, formatWeight } from '../../domain/units/formatWeight';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useSetting } from '../../hooks/useSetting';
import { getTimeline } from '../../services/database/entryRepository';
import { ChipField } from '../form/ChipField';
import { WeightField } from '../form/WeightField';
import { Card } from '../ui/Card';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { StatStrip } from '../ui/StatStrip';
import { ClearFieldsButton } from './ClearFieldsButton';
import { useSaveSessionFields } from './useSaveSessionFields';

const INCLUSION_OPTIONS = [
  { value: true, label: 'Yes, in the net' },
  { value: false, label: 'No, add them' },
];

interface WeighInFormProps {
  session: SessionWithLocation;
  /** True when the stored keepnetIncludesWeighedFish predates the first weighed fish. */
  isQuestionDue: boolean;
}

export function WeighInForm({ session, isQuestionDue }: WeighInFormProps) {
  const weightUnit = useSetting('weightUnit');
  const saveFields = useSaveSessionFields(session);
  const timeline = useDiaryQuery(getTimeline, session.id);
  const fishCount = timeline.filter((entry) => entry.kind === 'catch').length;
  const weightsKg = listFishWeightsKg(timeline);
  const weighedFishKg = getSum(weightsKg);
  const hasWeighedFish = weightsKg.length > 0;

  const { keepnetWeightKg, keepnetIncludesWeighedFish } = session;
  const isNew = keepnetWeightKg === null;
  const schema = createWeighInSchema(weighedFishKg);
  const form = useDiaryForm({
    schema,
    // The question has no default answer: either one would miscount for some anglers.
    initialValues: isNew
      ? { keepnetIncludesWeighedFish: hasWeighedFish ? undefined : false }
      : {
          keepnetWeightKg,
          keepnetIncludesWeighedFish: isQuestionDue ? undefined : keepnetIncludesWeighedFish,
        },
    onSave: saveFields,
  });
  const { control } = form;
  const values = { ...session, ...useWatch({ control }) };
  const totalWeightKg = schema.isValidSync(values) ? getTotalWeightKg(values, weighedFishKg) : null;
  const totalText = formatOptionalWeight(totalWeightKg, weightUnit);

  return (
    <FormScreen
      form={form}
      title="Weigh-in"
      subtitle={joinParts([session.venueName, session.swimName])}
      headerAction={
        !isNew && (
          <ClearFieldsButton
            form={form}
            noun="weigh-in"
            onClear={() => saveFields(EMPTY_WEIGH_IN_FIELDS)}
          />
        )
      }
    >
      <WeightField
        control={control}
        name="keepnetWeightKg"
        label="Keepnet weight"
        hint="The fish of all your nets together."
        range={KEEPNET_WEIGHT_RANGE_KG}
        placeholder="0"
        isLarge
        autoFocus={isNew}
      />
      {hasWeighedFish && (
        <ChipField
          control={control}
          name="keepnetIncludesWeighedFish"
          label="Were your weighed fish in the net?"
          hint={`You weighed ${weightsKg.length} fish singly: ${formatWeight(weighedFishKg, weightUnit)}.`}
          options={INCLUSION_OPTIONS}
          onValueChange={() => {
            if (values.keepnetWeightKg !== null) void form.trigger('keepnetWeightKg');
          }}
        />
      )}
      <Card hasPadding={false}>
        <StatStrip
          stats={[
            { label: 'Fish', value: String(fishCount) },
            { label: 'Session total', value: totalText, color: 'highlight' },
          ]}
        />
      </Card>
      <Notice
        icon="heart-outline"
        message="Keep the net in the water until the scales reach you, and let the fish swim straight back."
      />
    </FormScreen>
  );
}
