export const PAIRED_WATCH = { pairedWatchId: 'stand-in-watch', pairedWatchName: 'Stand-in watch' };

export function createRunFixture(overrides = {}) {
  return {
    id: '6f1c2f0e-8a53-4c0b-9d55-0a3b7c1e9f42',
    startedAt: '2027-01-03T12:00:00.000Z',
    durationS: 1660,
    movingTimeS: 1650.5,
    distanceM: 5001.5,
    avgPaceSPerKm: 330.1,
    avgCadenceSpm: 168.4,
    cadenceInRangeRatio: 0.823,
    targetBpm: 170,
    source: 'gps',
    ...overrides,
  };
}

export function createTrackFixture(id, overrides = {}) {
  return {
    id,
    title: id,
    artist: 'Artist',
    durationS: 200,
    isDownloaded: true,
    uri: null,
    ...overrides,
  };
}

export function createAudioFileFixture(name, infoOverrides = {}) {
  const audioInfo = {
    contentHash: `hash-${name}`,
    title: null,
    artist: null,
    durationS: 180,
    isProtected: false,
    ...infoOverrides,
  };
  return { name, uri: `picked://${name}`, sizeBytes: 4096, audioInfo };
}

export function createTextFileFixture(text, overrides = {}) {
  return { name: 'list.csv', uri: 'picked://list.csv', sizeBytes: text.length, text, ...overrides };
}
