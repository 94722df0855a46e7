import { Stack, useLocalSearchParams } from 'expo-router';

import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { listPhotographedCatches } from '../../../domain/session/listPhotographedCatches';
import { useDiaryQuery } from '../../../hooks/useDiaryQuery';
import { getTimeline } from '../../../services/database/entryRepository';

/** The iOS back swipe would take the swipe to the previous photo. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function SessionPhotosRoute() {
  const { sessionId, catchId } = useLocalSearchParams<{ sessionId: string; catchId?: string }>();
  const catches = listPhotographedCatches(useDiaryQuery(getTimeline, sessionId));
  if (catches.length === 0) return <NotFoundScreen />;
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PhotoViewer catches={catches} initialCatchId={catchId} />
    </>
  );
}
