import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// Writes src/data/licenses.json from the licence files of the installed production dependencies.

const ROOT_DIRECTORY = join(__dirname, '..');
const OUTPUT_PATH = join(ROOT_DIRECTORY, 'src/data/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[sc]e|copying|notice)/i;

interface LockfileEntry {
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

function readJson(relativePath: string) {
  return JSON.parse(readFileSync(join(ROOT_DIRECTORY, relativePath), 'utf8'));
}

/** Optional packages are excluded: they are build tools that differ between operating systems. */
function getPackageDirectoriesByName(): Map<string, string> {
  const directories = Object.entries<LockfileEntry>(readJson('package-lock.json').packages)
    .filter(([path, entry]) => path !== '' && !entry.dev && !entry.optional && !entry.devOptional)
    .map(([path]) => path)
    // The least nested copy of a package comes last, and so replaces the others in the map.
    .sort((a, b) => b.length - a.length);
  return new Map(directories.map((path) => [path.replace(/.*node_modules\//, ''), path]));
}

/** Joins hard-wrapped lines, so that the text fits any screen width. */
function readLicenseParagraphs(packageDirectory: string): string[] {
  return readdirSync(join(ROOT_DIRECTORY, packageDirectory), { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(join(ROOT_DIRECTORY, packageDirectory, entry.name), 'utf8'))
    .flatMap((text) => text.split(/\n\s*\n|^[-=]{4,}\s*$/m))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function generateLicenses(): void {
  const { dependencies } = readJson('package.json');
  const licenses = [...getPackageDirectoriesByName()]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([packageName, directory]) => ({
      packageName,
      licenseName: readJson(join(directory, 'package.json')).license,
      isDirectDependency: packageName in dependencies,
      licenseParagraphs: readLicenseParagraphs(directory),
    }));

  // Most licences differ only in their copyright line, so each paragraph is stored once.
  const paragraphs = [...new Set(licenses.flatMap(({ licenseParagraphs }) => licenseParagraphs))];
  const packages = licenses.map(({ licenseParagraphs, ...license }) => ({
    ...license,
    paragraphIndexes: licenseParagraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
  }));

  const formatLines = (items: unknown[]) => items.map((item) => JSON.stringify(item)).join(',\n');
  writeFileSync(
    OUTPUT_PATH,
    `{"packages":[\n${formatLines(packages)}\n],"paragraphs":[\n${formatLines(paragraphs)}\n]}\n`,
  );
  console.log(`Wrote the licences of ${packages.length} packages to ${OUTPUT_PATH}`);
}

generateLicenses();
