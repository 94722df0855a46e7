import { useController, type FieldValues } from 'react-hook-form';

import { Field } from '../ui/Field';
import { Column } from '../ui/layout';
import { TextInput, type TextInputProps } from '../ui/TextInput';
import type { BoundFieldProps } from './BoundFieldProps';
import { SuggestionChips } from './SuggestionChips';

interface TextFieldProps<Values extends FieldValues>
  extends
    BoundFieldProps<Values, string | null>,
    Pick<TextInputProps, 'placeholder' | 'multiline' | 'isTall' | 'autoFocus' | 'autoCapitalize'> {
  /** Distinct values offered as chips below the input. */
  suggestions?: readonly string[];
  /** Called when the angler, rather than the code, has changed the value. */
  onValueChange?: (text: string | null) => void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  suggestions,
  onValueChange,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';

  function changeText(nextText: string) {
    onChange(nextText || null);
    onValueChange?.(nextText || null);
  }

  return (
    <Column gap="xs">
      <Field label={label} hint={hint} error={error?.message}>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={text}
          hasError={error !== undefined}
          onChangeText={changeText}
          onBlur={onBlur}
        />
      </Field>
      {suggestions && (
        <SuggestionChips suggestions={suggestions} text={text} onSelect={changeText} />
      )}
    </Column>
  );
}
