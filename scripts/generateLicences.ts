// Writes assets/licences.json for the About screen. It lists the production dependencies, every
// package in the phone bundles, every autolinked Expo module, and the fonts and native libraries in
// assets/notices/libraries.json, which have no package.json to discover them by.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { exportBundles, PROJECT_DIRECTORY, readJson } from './checkBundles';

interface LicenceEntry {
  name: string;
  /** Empty if the package that bundles the library does not state it. */
  version: string;
  licence: string;
  text: string;
}

interface PackageManifest {
  name: string;
  version: string;
  license: string;
  author?: string | { name: string };
}

interface Library {
  name: string;
  version?: string;
  licence: string;
  notice?: string;
  termsPath?: string;
}

const NOTICES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/notices');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/licences.json');
/** Matches a path up to the directory of the innermost package that contains it. */
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;

function listAutolinkedPaths(platform: string): string[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'search', '--platform', platform, '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  const modules = JSON.parse(output) as Record<string, { path: string }>;
  return Object.values(modules).map((expoModule) => expoModule.path);
}

function listPackageDirectories(): string[] {
  const shippedPaths = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...exportBundles().flatMap((bundle) => bundle.sourcePaths),
    ...['apple', 'android'].flatMap(listAutolinkedPaths),
  ];
  const directories = shippedPaths
    .flatMap((shippedPath) => PACKAGE_DIRECTORY_PATTERN.exec(shippedPath)?.[0] ?? [])
    .map((directory) => path.resolve(PROJECT_DIRECTORY, directory));
  return [...new Set(directories)];
}

/** A package published without a licence file gets the standard terms of its declared licence. */
function readPackageEntry(directory: string): LicenceEntry {
  const { name, version, license, author } = readJson<PackageManifest>(
    path.join(directory, 'package.json'),
  );
  const authorName = typeof author === 'string' ? author : author?.name;
  const fileName = readdirSync(directory).find((entry) => LICENCE_FILE_PATTERN.test(entry));
  const terms = fileName
    ? { termsPath: path.join(directory, fileName) }
    : {
        notice: `Copyright (c) ${authorName ?? `the authors of ${name}`}`,
        termsPath: path.join(NOTICES_DIRECTORY, `${license}.txt`),
      };
  return readLibraryEntry({ name, version, licence: license, ...terms });
}

function readLibraryEntry(library: Library): LicenceEntry {
  const { name, version = '', licence, notice = '', termsPath } = library;
  const terms = termsPath ? readFileSync(path.resolve(PROJECT_DIRECTORY, termsPath), 'utf8') : '';
  return { name, version, licence, text: unwrapParagraphs(`${notice}\n\n${terms}`) };
}

/** Removes the line breaks within each paragraph, so that `text` reflows on a narrow screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function generateLicences(): void {
  // npm can install one version of a package in several directories.
  const packageEntriesById = new Map(
    listPackageDirectories()
      .map(readPackageEntry)
      .map((entry) => [`${entry.name}@${entry.version}`, entry]),
  );
  const entries = [
    ...packageEntriesById.values(),
    ...readJson<Library[]>(path.join(NOTICES_DIRECTORY, 'libraries.json')).map(readLibraryEntry),
  ].sort((first, second) => first.name.localeCompare(second.name, 'en'));

  const texts = [...new Set(entries.map((entry) => entry.text))];
  const packages = entries.map(({ text, ...entry }) => ({
    ...entry,
    textIndex: texts.indexOf(text),
  }));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
  console.log(`Wrote ${packages.length} packages and ${texts.length} texts to ${OUTPUT_PATH}`);
}

generateLicences();
