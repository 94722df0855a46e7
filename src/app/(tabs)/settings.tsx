import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { BackupCard } from '../../components/settings/BackupCard';
import { ChoiceSettingRow } from '../../components/settings/ChoiceSettingRow';
import { DefaultWrapLengthRow } from '../../components/settings/DefaultWrapLengthRow';
import { IconTile } from '../../components/ui/IconTile';
import { layoutStyles } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { TabScreen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';

export default function SettingsRoute() {
  const isLeftHanded = useSetting('isLeftHanded');
  const updateSettings = useUpdateSettings();
  return (
    <TabScreen title="Settings">
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <BackupCard />
        <SectionHeader title="Units" />
        <RowGroup>
          <ChoiceSettingRow name="weightUnit" />
          <ChoiceSettingRow name="lengthUnit" />
          <DefaultWrapLengthRow />
        </RowGroup>
        <SectionHeader title="Display" />
        <RowGroup>
          <ChoiceSettingRow name="appearance" />
          <ChoiceSettingRow name="initialMapView" />
          <SwitchRow
            title="Left-handed layout"
            subtitle="Mirrors the cast controls"
            leading={<IconTile icon="hand-back-left-outline" />}
            value={isLeftHanded}
            onChange={(value) => updateSettings({ isLeftHanded: value })}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            title="About Markerline"
            subtitle="Privacy, fish care and licences"
            leading={<IconTile icon="information-outline" accent="textMuted" />}
            onPress={() => router.navigate('/about')}
          />
        </RowGroup>
      </ScrollView>
    </TabScreen>
  );
}
