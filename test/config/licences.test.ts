import { packages, texts } from '../../assets/licences.json';
import { dependencies } from '../../package.json';
import lockfile from '../../package-lock.json';

const findText = (name) => texts[packages.find((entry) => entry.name === name).textIndex];

test('lists every production dependency at its locked version', () => {
  const listedPackages = packages.map(({ name, version }) => `${name}@${version}`);

  const missingPackages = Object.keys(dependencies)
    .map((name) => `${name}@${lockfile.packages[`node_modules/${name}`].version}`)
    .filter((lockedPackage) => !listedPackages.includes(lockedPackage));

  expect(missingPackages).toEqual([]);
});

test('gives every package a licence name and a text', () => {
  expect(packages.filter(({ licence, textIndex }) => !licence || !texts[textIndex])).toEqual([]);
});

test('lists each version of a package once', () => {
  expect(new Set(packages.map(({ name, version }) => `${name}@${version}`)).size).toBe(
    packages.length,
  );
});

test('stores each text once', () => {
  expect(new Set(texts).size).toBe(texts.length);
});

test.each([
  ['FFmpeg', 'GNU LESSER GENERAL PUBLIC LICENSE Version 2.1'],
  ['Inter', 'SIL OPEN FONT LICENSE Version 1.1'],
])('includes the licence of %s', (name, expectedTitle) => {
  expect(findText(name)).toContain(expectedTitle);
});
