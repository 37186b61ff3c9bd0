import { z } from 'zod';
import { analysisResultSchema } from '../domain/analysisResult';
import { importedTrackSchema } from '../domain/importedTrack';
import { queueSchema } from '../domain/queue';
import { runSchema } from '../domain/run';
import { runDetailSchema, serializeRunDetail } from '../domain/runDetail';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import { BPM_ORIGINS, MAX_SONG_BPM, MIN_SONG_BPM, type SongBpm } from '../domain/songBpm';
import { workoutCheckpointSchema } from '../domain/workout/checkpoint';
import { createCollectionFormat, createRecordFormat, type StorageFormat } from './storageFormat';

/** Each field is validated on its own, so one invalid field does not reset the others. */
export const settingsFormat: StorageFormat<Settings> = {
  version: 1,
  defaultValue: DEFAULT_SETTINGS,
  *parse(data) {
    const storedFields = z.record(z.string(), z.unknown()).safeParse(data).data ?? {};
    const fieldSchemas = Object.entries(settingsSchema.shape);
    const validFields = fieldSchemas
      .filter(([name, schema]) => schema.safeParse(storedFields[name]).success)
      .map(([name]) => [name, storedFields[name]] as const);
    yield 1;
    return {
      value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) },
      isValid: validFields.length === fieldSchemas.length,
    };
  },
  serialize: (settings) => settings,
};

/** Rows are tuples: with field names, 10,000 records would not fit Android's limit per key. */
export const songBpmsFormat = createCollectionFormat<SongBpm>({
  version: 1,
  schema: z
    .tuple([
      z.string().min(1),
      z.string(),
      z.string(),
      z.number().min(MIN_SONG_BPM).max(MAX_SONG_BPM),
      z.enum(BPM_ORIGINS),
      z.number().nullable(),
      z.iso.datetime(),
    ])
    .transform(([trackId, title, artist, bpm, origin, firstBeatS, updatedAt]) => {
      return { trackId, title, artist, bpm, origin, firstBeatS, updatedAt };
    }),
  serializeRecord: ({ trackId, title, artist, bpm, origin, firstBeatS, updatedAt }) => {
    return [trackId, title, artist, bpm, origin, firstBeatS, updatedAt];
  },
  getId: (entry) => entry.trackId,
});

export const queueFormat = createRecordFormat({ version: 1, schema: queueSchema });

export const runsFormat = createCollectionFormat({
  version: 1,
  schema: runSchema,
  getId: (run) => run.id,
});

export const runDetailFormat = createRecordFormat({
  version: 1,
  schema: runDetailSchema,
  serializeRecord: serializeRunDetail,
});

export const checkpointsFormat = createCollectionFormat({
  version: 1,
  schema: workoutCheckpointSchema,
  getId: (checkpoint) => checkpoint.id,
});

export const importedTracksFormat = createCollectionFormat({
  version: 1,
  schema: importedTrackSchema,
  getId: (track) => track.id,
});

export const analysisResultsFormat = createCollectionFormat({
  version: 1,
  schema: analysisResultSchema,
  getId: (result) => result.trackId,
});
