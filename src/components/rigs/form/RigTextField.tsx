import { useFormContext } from 'react-hook-form';

import { COMMON_TACKLE_NAMES, type TextComponentName } from '../../../data/commonTackleNames';
import type { RigComponents } from '../../../domain/rigs/rigComponents';
import type { Discipline } from '../../../domain/session/session';
import { deduplicateTexts } from '../../../domain/text/normalizeText';
import { useDiaryQuery } from '../../../hooks/useDiaryQuery';
import { listComponentValues } from '../../../services/database/rigRepository';
import { TextField } from '../../form/TextField';

const FIELD_TEXTS: Record<TextComponentName, { label: string; placeholder: string }> = {
  hookPattern: { label: 'Hook pattern', placeholder: 'Shape or make' },
  hooklink: { label: 'Hooklink', placeholder: 'Material' },
  leader: { label: 'Leader', placeholder: 'Material and length' },
};

/** Offers the angler's earlier values, then the common ones of `discipline`. */
export function RigTextField({
  name,
  discipline,
}: {
  name: TextComponentName;
  discipline: Discipline;
}) {
  const { control } = useFormContext<RigComponents>();
  const earlierValues = useDiaryQuery(listComponentValues<TextComponentName>, name);
  const suggestions = deduplicateTexts([
    ...earlierValues,
    ...COMMON_TACKLE_NAMES[discipline][name],
  ]);
  return (
    <TextField {...FIELD_TEXTS[name]} control={control} name={name} suggestions={suggestions} />
  );
}
