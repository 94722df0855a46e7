import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { formatDirection } from '../../domain/geometry/formatPosition';
import type { ProfileLine } from '../../domain/profile/listProfileLines';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { LEGEND_HEIGHT } from '../map/MapLegend';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { layoutStyles, Row } from '../ui/layout';
import { OptionSheet } from '../ui/OptionSheet';

interface ProfileLinePickerProps {
  /** From left to right. */
  lines: readonly ProfileLine[];
  line: ProfileLine;
  onChange: (angleDeg: number) => void;
}

function describeReadings({ length }: ProfileLine['readings']): string {
  return length > 0 ? formatCount(length, 'reading') : 'estimated';
}

export function ProfileLinePicker({ lines, line, onChange }: ProfileLinePickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const index = lines.indexOf(line);
  const label = joinParts([formatDirection(line.angleDeg), describeReadings(line.readings)]);
  return (
    <Row style={styles.picker}>
      <IconButton
        icon="chevron-left"
        label="Next line to the left"
        disabled={index === 0}
        onPress={() => onChange(lines[index - 1].angleDeg)}
      />
      <Chip
        label={label}
        aria-label={`Cast line: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
        style={layoutStyles.fill}
      />
      <IconButton
        icon="chevron-right"
        label="Next line to the right"
        disabled={index === lines.length - 1}
        onPress={() => onChange(lines[index + 1].angleDeg)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Cast line"
          options={lines.map(({ angleDeg, readings, hotspots }) => ({
            value: angleDeg,
            label: formatDirection(angleDeg),
            description: joinParts([
              describeReadings(readings),
              ...hotspots.map((hotspot) => hotspot.label),
            ]),
          }))}
          value={line.angleDeg}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: LEGEND_HEIGHT, paddingHorizontal: GUTTER },
});
