import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { AppIdentity } from '../../components/about/AppIdentity';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { layoutStyles, Row } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { StackScreen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

export default function AboutRoute() {
  return (
    <StackScreen title="About">
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <AppIdentity />
        <Card>
          <Row>
            <Icon name="shield-lock-outline" color="primary" />
            <Text role="heading" variant="heading" style={layoutStyles.fill}>
              Your spots stay yours
            </Text>
          </Row>
          <Text color="textMuted">
            Markerline itself sends nothing anywhere. No account, no adverts, no tracking. You
            choose where a backup goes.
          </Text>
        </Card>
        <RowGroup>
          <ListRow
            title="Fish care"
            subtitle="Put every fish back in good shape"
            leading={<IconTile icon="fish" accent="highlight" />}
            onPress={() => router.navigate('/about/fish-care')}
          />
          <ListRow
            title="Open-source licences"
            subtitle="What Markerline is built with"
            leading={<IconTile icon="license" accent="textMuted" />}
            onPress={() => router.navigate('/about/licenses')}
          />
        </RowGroup>
      </ScrollView>
    </StackScreen>
  );
}
