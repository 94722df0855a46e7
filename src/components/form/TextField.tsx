import { useController, type FieldValues } from 'react-hook-form';

import { normalizeText } from '../../domain/text/normalizeText';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';
import { Column } from '../ui/layout';
import { TextInput, type TextInputProps } from '../ui/TextInput';
import type { BoundFieldProps } from './BoundFieldProps';

const MAX_SUGGESTION_COUNT = 16;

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
  suggestions = [],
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
      {suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={normalizeText(suggestion) === normalizeText(text)}
              onPress={() => changeText(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
