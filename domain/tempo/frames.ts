export const ANALYSIS_SAMPLE_RATE = 11_025;

/** Analysis measures positions, lags and periods in frames of this many samples (5.8 ms). */
export const SAMPLES_PER_FRAME = 64;
export const FRAMES_PER_SECOND = ANALYSIS_SAMPLE_RATE / SAMPLES_PER_FRAME;
export const FRAMES_PER_MINUTE = 60 * FRAMES_PER_SECOND;
