import type { PlaceCategory } from './place.model';
import type { Position } from './position.model';

export const SKIP_REASONS = [
  'no_name',
  'no_point',
  'invalid_point',
  'placeholder_point',
  'swapped_point',
  'unknown_projection',
  'extra_cells',
  'repeated',
  'id_taken',
  'cross_reference',
  'delisted',
  'privately_owned',
  'missing_object',
  'parent_not_found',
  'outside_territory',
  'hidden',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedRow {
  readonly row: number;
  readonly reason: SkipReason;
}

/** Every row read is counted exactly once. */
export interface ImportReport {
  readonly created: number;
  readonly updated: number;
  readonly unchanged: number;
  readonly skipped: readonly SkippedRow[];
}

export type RowOutcome = 'created' | 'updated' | 'unchanged';

/** A row as it will appear, shown before anything is saved. */
export interface PreviewedPlace extends Position {
  readonly row: number;
  readonly name: string;
  readonly category: PlaceCategory;
  readonly outcome: RowOutcome;
}
