import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface SettingRowProps {
  title: string;
  icon: IconName;
  valueLabel: string;
  onPress: () => void;
}

export function SettingRow({ title, icon, valueLabel, onPress }: SettingRowProps) {
  return (
    <ListRow
      title={title}
      aria-label={`${title}: ${valueLabel}`}
      leading={<IconTile icon={icon} />}
      trailing={
        <Row gap="xs">
          <Text color="textMuted">{valueLabel}</Text>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      }
      onPress={onPress}
    />
  );
}
