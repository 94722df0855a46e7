import licenses from './licenses.json';

// `npm run licenses` generates licenses.json.

export interface PackageLicense {
  packageName: string;
  /** The SPDX expression that the package declares. */
  licenseName: string;
  isDirectDependency: boolean;
  /** Empty when the package ships no licence file. */
  paragraphIndexes: number[];
}

export const PACKAGE_LICENSES: PackageLicense[] = licenses.packages;

export function getLicenseText({ paragraphIndexes }: PackageLicense): string {
  return paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n');
}
