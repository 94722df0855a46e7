import { Fragment } from 'react';
import { ScrollView } from 'react-native';

import { IconTile } from '../../components/ui/IconTile';
import { layoutStyles } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { StackScreen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { FISH_CARE_SECTIONS } from '../../data/fishCare';

export default function FishCareRoute() {
  return (
    <StackScreen title="Fish care" subtitle="Catch and release">
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        {FISH_CARE_SECTIONS.map((section) => (
          <Fragment key={section.title}>
            <SectionHeader title={section.title} />
            <RowGroup>
              {section.tips.map(({ icon, title, advice }) => (
                <ListRow
                  key={title}
                  title={title}
                  subtitle={advice}
                  leading={<IconTile icon={icon} />}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollView>
    </StackScreen>
  );
}
