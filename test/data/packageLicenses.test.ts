import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';
import { getLicenseText, PACKAGE_LICENSES } from '../../src/data/packageLicenses';

const findLicense = (name) => PACKAGE_LICENSES.find(({ packageName }) => packageName === name);
const readPackageFile = (path) => readFileSync(join(__dirname, '../../node_modules', path), 'utf8');

describe('the list that `npm run licenses` generates', () => {
  it('covers exactly the production dependencies', () => {
    const directLicenses = PACKAGE_LICENSES.filter(({ isDirectDependency }) => isDirectDependency);
    expect(directLicenses.map(({ packageName }) => packageName)).toEqual(
      Object.keys(dependencies).sort(),
    );
  });

  it('covers the dependencies of those dependencies', () => {
    const transitiveNames = Object.keys(dependencies).flatMap((name) =>
      Object.keys(JSON.parse(readPackageFile(`${name}/package.json`)).dependencies ?? {}),
    );
    expect(transitiveNames.filter((name) => !findLicense(name))).toEqual([]);
  });

  it('keeps every word of a licence file', () => {
    const expectedWords = readPackageFile('three/LICENSE').match(/\S+/g);
    expect(getLicenseText(findLicense('three')).match(/\S+/g)).toEqual(expectedWords);
  });

  it('includes the separate licence file of the Inter font', () => {
    expect(getLicenseText(findLicense('@expo-google-fonts/inter'))).toContain(
      'SIL OPEN FONT LICENSE',
    );
  });
});
