import { RIG_PATTERN_GUIDES } from '../../data/rigPatterns';
import type { RigTemplate } from '../../domain/rigs/rigTemplate';
import { formatOptionalWeight } from '../../domain/units/formatWeight';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useUnitSettings } from '../../hooks/useSetting';
import { getRigRecord } from '../../services/database/rigRepository';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { StatStrip } from '../ui/StatStrip';
import { Text } from '../ui/Text';
import { listRigDetails } from './describeRig';
import { RigDiagram } from './diagram/RigDiagram';
import { SuitableBottoms } from './SuitableBottoms';

/** The screen's title truncates a longer name on a 360 dp screen, so the table repeats it. */
const MAX_TITLE_LENGTH = 22;

/** The diagram, record, components and notes of `template`. */
export function RigOverview({ template, onEdit }: { template: RigTemplate; onEdit: () => void }) {
  const { id, name, note, pattern } = template;
  const unitSettings = useUnitSettings();
  const { landedCount, lostCount, maxWeightKg } = useDiaryQuery(getRigRecord, id);
  const maxWeightText = formatOptionalWeight(maxWeightKg, unitSettings.weightUnit);
  const details = listRigDetails(template, unitSettings);
  const hasComponents = details.length > 0;
  if (name.length > MAX_TITLE_LENGTH) details.unshift({ label: 'Name', value: name });
  return (
    <Column gap="md">
      <RigDiagram rig={template} />
      <Card hasPadding={false}>
        <StatStrip
          stats={[
            { label: 'Landed', value: String(landedCount) },
            { label: 'Lost', value: String(lostCount) },
            { label: 'Heaviest', value: maxWeightText },
          ]}
        />
      </Card>
      {details.length > 0 && (
        <RowGroup>
          {details.map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </RowGroup>
      )}
      {!hasComponents && (
        <RowGroup>
          <ListRow
            title="Add its parts"
            subtitle="The picture shows a typical rig."
            leading={<IconTile icon="hook" />}
            onPress={onEdit}
          />
        </RowGroup>
      )}
      {note !== null && (
        <Card>
          <Text variant="label" color="textMuted">
            Note
          </Text>
          <Text>{note}</Text>
        </Card>
      )}
      {pattern !== null && (
        <Card>
          <Text variant="label" color="textMuted">
            When to use it
          </Text>
          <Text>{RIG_PATTERN_GUIDES[pattern].description}</Text>
          <SuitableBottoms pattern={pattern} />
        </Card>
      )}
    </Column>
  );
}
