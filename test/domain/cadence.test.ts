import {
  calculateRecentAverageCadence,
  getCadenceStatus,
  isTargetAboveGuideline,
} from '../../domain/cadence';
import { createRunFixture } from '../support/fixtures';

const createRunOnDay = (day, avgCadenceSpm) =>
  createRunFixture({ startedAt: `2026-05-0${day}T06:30:00.000Z`, avgCadenceSpm });

test.each([
  [171.4, 'under'],
  [171.5, 'on'],
  [178.5, 'on'],
  [178.6, 'over'],
])('cadence %d is %s a target of 175', (cadenceSpm, expectedStatus) => {
  expect(getCadenceStatus(cadenceSpm, 175)).toBe(expectedStatus);
});

test.each([
  [176, false],
  [177, true],
])('target %d is above the guideline for cadence 160: %s', (targetBpm, expected) => {
  expect(isTargetAboveGuideline(targetBpm, 160)).toBe(expected);
});

describe('calculateRecentAverageCadence', () => {
  test('averages the five latest runs, in any order', () => {
    const runs = [4, 1, 6, 2, 5, 3].map((day) => createRunOnDay(day, 160 + day));
    expect(calculateRecentAverageCadence(runs)).toBe(164);
  });

  test('skips runs without cadence', () => {
    const runs = [1, 2, 3, 4, 5, 6].map((day) => createRunOnDay(day, day === 1 ? 168 : null));
    expect(calculateRecentAverageCadence(runs)).toBe(168);
  });

  test('returns null without runs', () => {
    expect(calculateRecentAverageCadence([])).toBeNull();
  });
});
