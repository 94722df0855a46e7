import { useKeepAwake } from 'expo-keep-awake';
import { ActivityIndicator, ScrollView } from 'react-native';

import { useBlockNavigation } from '../../hooks/useBlockNavigation';
import { useTheme } from '../../hooks/useTheme';
import type { BackupProgress, BackupStep } from '../../services/backup/progress';
import { EmptyState } from '../ui/EmptyState';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { layoutStyles } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ProgressRing } from './ProgressRing';

const STEP_DETAILS: Record<BackupStep, { label: string; icon: IconName }> = {
  copyPhotos: { label: 'Collecting photos', icon: 'image-multiple-outline' },
  writeRows: { label: 'Writing the diary', icon: 'notebook-outline' },
  zip: { label: 'Packing the file', icon: 'folder-zip-outline' },
  unzip: { label: 'Unpacking the file', icon: 'folder-zip-outline' },
  validateRows: { label: 'Checking every entry', icon: 'notebook-outline' },
  compareRows: { label: 'Comparing with this phone', icon: 'cellphone' },
  movePhotos: { label: 'Adding photos', icon: 'image-multiple-outline' },
  commit: { label: 'Replacing the diary', icon: 'notebook-outline' },
};

interface BackupProgressScreenProps {
  title: string;
  steps: readonly BackupStep[];
  progress: BackupProgress;
}

/** Has no controls and cannot be left, so no other write can start while it is shown. */
export function BackupProgressScreen({ title, steps, progress }: BackupProgressScreenProps) {
  const { colors } = useTheme();
  useBlockNavigation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const currentIndex = steps.indexOf(progress.step);

  function renderStepStatus(index: number) {
    if (index < currentIndex) return <Icon name="check-circle" color="primary" />;
    // The native spinner keeps turning while the commit blocks JavaScript.
    if (index === currentIndex)
      return <ActivityIndicator aria-label="In progress" color={colors.primary} />;
    return null;
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <EmptyState
          illustration={
            <ProgressRing
              label={title}
              fraction={(currentIndex + progress.fraction) / steps.length}
            />
          }
          title={title}
          hint="Keep Markerline open until it finishes."
        />
        <RowGroup>
          {steps.map((step, index) => (
            <ListRow
              key={step}
              title={STEP_DETAILS[step].label}
              leading={
                <IconTile
                  icon={STEP_DETAILS[step].icon}
                  accent={index > currentIndex ? 'textMuted' : 'primary'}
                />
              }
              trailing={renderStepStatus(index)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
