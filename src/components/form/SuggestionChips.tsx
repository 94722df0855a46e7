import { normalizeText } from '../../domain/text/normalizeText';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const MAX_SUGGESTION_COUNT = 16;

interface SuggestionChipsProps {
  suggestions: readonly string[];
  /** The suggestion that equals it, ignoring letter case and spacing, is selected. */
  text: string;
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({ suggestions, text, onSelect }: SuggestionChipsProps) {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow isScrollable>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={normalizeText(suggestion) === normalizeText(text)}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
