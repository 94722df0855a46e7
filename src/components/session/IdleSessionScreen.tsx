import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import { useStartSession } from '../../hooks/useStartSession';
import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { Column, layoutStyles, Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { TabScreen } from '../ui/Screen';
import { LIBRARY_LINKS } from './libraryLinks';
import { ResumeCard } from './ResumeCard';
import { SessionList } from './SessionList';
import { SwimPicker } from './SwimPicker';

/** The Session tab while no session is active. */
export function IdleSessionScreen() {
  const startSession = useStartSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <TabScreen
      title="Session"
      headerAction={
        <Button
          label="Past trip"
          aria-label="Add a past trip"
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() => router.navigate('/sessions/new')}
        />
      }
    >
      <SessionList
        header={
          <Column>
            <ResumeCard />
            <Row>
              {LIBRARY_LINKS.map(({ label, icon, path }) => (
                <Card key={path} hasPadding={false} style={layoutStyles.fill}>
                  <ListRow
                    aria-label={label}
                    title={label}
                    leading={<IconTile icon={icon} />}
                    trailing={null}
                    onPress={() => router.navigate(path)}
                  />
                </Card>
              ))}
            </Row>
          </Column>
        }
        emptyState={
          <EmptyState
            illustration={<Illustration name="session" />}
            title="No sessions yet"
            hint="Start one on the bank, then log feed, rigs, weather and fish as you go."
          />
        }
      />
      <Button
        label="Start session"
        icon="play"
        onPress={() => setIsPickerOpen(true)}
        style={styles.startButton}
      />
      {isPickerOpen && (
        <SwimPicker
          title="Where are you fishing?"
          onPick={startSession}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  startButton: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
});
