import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../components/shell/TabBar';
import { useCastReminder } from '../../hooks/useCastReminder';
import { useResumeCatchDraft } from '../../hooks/useResumeCatchDraft';

export default function TabsLayout() {
  useCastReminder();
  useResumeCatchDraft();
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
