import { useState } from 'react';
import { SectionList } from 'react-native';

import { LicenseSheet } from '../../components/about/LicenseSheet';
import { layoutStyles } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { StackScreen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { PACKAGE_LICENSES, type PackageLicense } from '../../data/packageLicenses';
import { formatCount } from '../../domain/text/formatCount';

const SECTIONS = [
  {
    title: 'Used by Markerline',
    data: PACKAGE_LICENSES.filter((license) => license.isDirectDependency),
  },
  {
    title: 'Used by those libraries',
    data: PACKAGE_LICENSES.filter((license) => !license.isDirectDependency),
  },
];

export default function LicensesRoute() {
  const [selectedLicense, setSelectedLicense] = useState<PackageLicense | null>(null);
  return (
    <StackScreen
      title="Open-source licences"
      subtitle={formatCount(PACKAGE_LICENSES.length, 'library', 'libraries')}
    >
      <SectionList
        sections={SECTIONS}
        keyExtractor={({ packageName }) => packageName}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={layoutStyles.scrollContent}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item: license }) => (
          <RowGroup>
            <ListRow
              title={license.packageName}
              subtitle={license.licenseName}
              aria-label={`${license.packageName}, ${license.licenseName}`}
              onPress={() => setSelectedLicense(license)}
            />
          </RowGroup>
        )}
      />
      {selectedLicense && (
        <LicenseSheet license={selectedLicense} onClose={() => setSelectedLicense(null)} />
      )}
    </StackScreen>
  );
}
