import { getLicenseText, type PackageLicense } from '../../data/packageLicenses';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function LicenseSheet({
  license,
  onClose,
}: {
  license: PackageLicense;
  onClose: () => void;
}) {
  return (
    <Sheet title={license.packageName} onClose={onClose}>
      <Row>
        <Badge icon="license" label={license.licenseName} />
      </Row>
      <Text variant="secondary" color="textMuted" selectable>
        {getLicenseText(license) ||
          'Its authors publish this library under the licence named above, without a licence file.'}
      </Text>
    </Sheet>
  );
}
