import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { clampToRange, isInRange, type Range } from '../../domain/numbers/range';
import type { NumberNotation } from '../../domain/units/numberNotation';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, layoutStyles, Row } from '../ui/layout';
import { TextInput } from '../ui/TextInput';
import type { BoundFieldProps } from './BoundFieldProps';

export interface NumberFieldProps<Values extends FieldValues> extends BoundFieldProps<
  Values,
  number | null
> {
  /** The schema's range for the field, in the stored unit. */
  range: Range;
  notation: NumberNotation;
  placeholder?: string;
  autoFocus?: boolean;
  isLarge?: boolean;
}

/**
 * A typed number. The form value changes only when the text does, so an untouched value is never
 * rounded. An out-of-range value is shown clamped but stays invalid until the angler confirms it.
 */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  range,
  notation,
  placeholder,
  autoFocus,
  isLarge,
}: NumberFieldProps<Values>) {
  const {
    field: { ref, onChange, ...field },
    fieldState,
  } = useController({ control, name });
  const value: number | null = field.value;
  const [typedInput, setTypedInput] = useState<{ texts: string[]; value: number | null } | null>(
    null,
  );
  const [isTyping, setIsTyping] = useState(false);

  const isOutOfRange = value !== null && !Number.isNaN(value) && !isInRange(value, range);
  const clampedValue = isOutOfRange ? clampToRange(value, range) : null;
  const texts = getTexts();
  const error = isTyping && !fieldState.error ? undefined : getError();

  function getTexts(): string[] {
    if (clampedValue !== null && !isTyping) return notation.formatTexts(clampedValue);
    if (typedInput && Object.is(typedInput.value, value)) return typedInput.texts;
    if (value === null || Number.isNaN(value)) return notation.symbols.map(() => '');
    return notation.formatTexts(value);
  }

  function getError(): string | undefined {
    if (Number.isNaN(value)) return notation.syntaxHint;
    if (value === null || clampedValue === null) return fieldState.error?.message;
    const relation = value > range.max ? 'over the maximum' : 'under the minimum';
    return `${notation.formatValue(value)} is ${relation} of ${notation.formatValue(clampedValue)}`;
  }

  function changeText(inputIndex: number, text: string) {
    const nextTexts = texts.map((currentText, index) =>
      index === inputIndex ? text : currentText,
    );
    const nextValue = notation.parseTexts(nextTexts);
    setTypedInput({ texts: nextTexts, value: nextValue });
    setIsTyping(true);
    onChange(nextValue);
  }

  function toggleSign() {
    const text = texts[0].trim();
    changeText(0, text.startsWith('-') ? text.slice(1) : `-${text}`);
  }

  return (
    <Column>
      <Field label={label} hint={hint} error={error}>
        <Row>
          {/* The iOS decimal pad has no minus key. */}
          {range.min < 0 && (
            <IconButton
              icon="plus-minus-variant"
              label={`Change sign of ${label.toLowerCase()}`}
              onPress={toggleSign}
            />
          )}
          {notation.symbols.map((symbol, index) => (
            <TextInput
              key={symbol}
              ref={index === 0 ? ref : undefined}
              aria-label={notation.symbols.length === 1 ? label : `${label}, ${symbol}`}
              autoFocus={autoFocus && index === 0}
              inputMode="decimal"
              isLarge={isLarge}
              placeholder={placeholder}
              suffix={symbol}
              value={texts[index]}
              hasError={error !== undefined}
              onChangeText={(text) => changeText(index, text)}
              onBlur={() => setIsTyping(false)}
              style={layoutStyles.fill}
            />
          ))}
        </Row>
      </Field>
      {error !== undefined && clampedValue !== null && (
        <Button
          label={`Use ${notation.formatValue(clampedValue)}`}
          variant="secondary"
          isCompact
          onPress={() => onChange(clampedValue)}
        />
      )}
    </Column>
  );
}
