import type { BpmListMatches } from './bpmList/matchBpmList';
import type { InvalidBpmListRow } from './bpmList/parseBpmList';
import type { SongBpm } from './songBpm';

type Match = BpmListMatches['matched'][number];

/** What an import would do. `matched` holds only the matches that can be saved without asking. */
export interface BpmListReview extends BpmListMatches {
  /** Matches whose track has a different BPM that the runner entered. */
  conflicting: (Match & { enteredBpm: number })[];
  /** Matches whose track has a measured BPM, or the same entered BPM. They are never saved. */
  unchanged: Match[];
  invalid: InvalidBpmListRow[];
}

export function createBpmListReview(
  matches: BpmListMatches,
  invalid: InvalidBpmListRow[],
  entries: ReadonlyMap<string, SongBpm>,
): BpmListReview {
  const review: BpmListReview = {
    ...matches,
    matched: [],
    conflicting: [],
    unchanged: [],
    invalid,
  };
  for (const match of matches.matched) {
    const entry = entries.get(match.track.id);
    if (entry === undefined || entry.origin === 'list') {
      review.matched.push(match);
    } else if (entry.origin === 'manual' && entry.bpm !== match.row.bpm) {
      review.conflicting.push({ ...match, enteredBpm: entry.bpm });
    } else {
      review.unchanged.push(match);
    }
  }
  return review;
}
