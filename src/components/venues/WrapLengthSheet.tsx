import { formatWraps, formatWrapsMagnitude } from '../../domain/geometry/formatPosition';
import { formatLength } from '../../domain/units/formatLength';
import { formatQuantity } from '../../domain/units/formatQuantity';
import { LENGTH_DISPLAY_UNITS } from '../../domain/units/units';
import { convertWraps, type WrapLengthChange } from '../../domain/venues/wrapLengthChange';
import { useSetting } from '../../hooks/useSetting';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export interface WrapLengthSheetProps {
  change: WrapLengthChange;
  /** The stored wrap count that illustrates the effect of each choice. */
  furthestWraps: number;
  /** When set, it replaces the choice that keeps the distances. */
  conversionError: string | null;
  onKeepWraps: () => void;
  onKeepDistances: () => void;
  onClose: () => void;
}

export function WrapLengthSheet({
  change,
  furthestWraps,
  conversionError,
  onKeepWraps,
  onKeepDistances,
  onClose,
}: WrapLengthSheetProps) {
  const lengthUnit = useSetting('lengthUnit');
  const oldLength = formatQuantity(change.oldWrapLengthM, LENGTH_DISPLAY_UNITS[lengthUnit]);
  const newLength = formatQuantity(change.newWrapLengthM, LENGTH_DISPLAY_UNITS[lengthUnit]);
  const oldDistance = formatLength(furthestWraps * change.oldWrapLengthM, lengthUnit);
  const newDistance = formatLength(furthestWraps * change.newWrapLengthM, lengthUnit);
  const oldWraps = formatWraps(furthestWraps);
  const newWraps = formatWraps(convertWraps(furthestWraps, change));

  const keepWrapsAction: SheetAction = {
    label: 'The old length was wrong',
    description: `Wraps stay, points move.\n${oldWraps} is ${newDistance}, not ${oldDistance}.`,
    icon: 'tape-measure',
    onPress: onKeepWraps,
  };
  const keepDistancesAction: SheetAction = {
    label: 'These are new sticks',
    description: `Distances stay, wraps change.\n${oldDistance} is ${newWraps}, not ${formatWrapsMagnitude(furthestWraps)}.`,
    icon: 'swap-horizontal',
    onPress: onKeepDistances,
  };

  return (
    <ActionSheet
      title="Why the new length?"
      actions={
        conversionError === null ? [keepWrapsAction, keepDistancesAction] : [keepWrapsAction]
      }
      onClose={onClose}
    >
      <Text color="textMuted">
        {`This swim was mapped with wraps of ${oldLength}, and you have changed that to ${newLength}.`}
      </Text>
      {conversionError !== null && (
        <Notice
          accent="danger"
          message={`This swim cannot be recounted for new ${newLength} sticks. ${conversionError}`}
        />
      )}
    </ActionSheet>
  );
}
