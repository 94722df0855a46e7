import { useState } from 'react';

import type { DateRange } from '../../domain/analysis/dateRange';
import { getLocalDate, type LocalDate } from '../../domain/time/timestamp';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { DateTimeInput } from '../form/DateTimeInput';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { layoutStyles } from '../ui/layout';
import { Sheet } from '../ui/Sheet';

interface DateRangeSheetProps {
  initialRange: DateRange | null;
  onApply: (dateRange: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps) {
  const today = getLocalDate(useCurrentTimestamp());
  const [firstDate, setFirstDate] = useState(initialRange?.firstDate ?? today);
  const [lastDate, setLastDate] = useState(initialRange?.lastDate ?? today);
  const isReversed = lastDate < firstDate;

  function applyRange() {
    onClose();
    onApply({ firstDate, lastDate });
  }

  return (
    <Sheet
      title="Choose dates"
      footer={
        <Button
          label="Show these dates"
          disabled={isReversed}
          onPress={applyRange}
          style={layoutStyles.fill}
        />
      }
      onClose={onClose}
    >
      <DateField label="First day" value={firstDate} onChange={setFirstDate} />
      <DateField
        label="Last day"
        value={lastDate}
        error={isReversed ? 'The last day cannot be before the first' : null}
        onChange={setLastDate}
      />
    </Sheet>
  );
}

interface DateFieldProps {
  label: string;
  value: LocalDate;
  error?: string | null;
  onChange: (date: LocalDate) => void;
}

function DateField({ label, value, error, onChange }: DateFieldProps) {
  const noon = `${value}T12:00`;
  return (
    <Field label={label} error={error}>
      <DateTimeInput
        label={label}
        mode="date"
        value={noon}
        initialPickerValue={noon}
        onChange={(wallClockTime) => onChange(getLocalDate(wallClockTime))}
      />
    </Field>
  );
}
