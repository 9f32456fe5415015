import type { PlaceKind } from '../../../models/place.model';
import { isKindWord } from '../../../utils/place-kind';
import { searchWords } from '../../../utils/search-text';

export interface Described {
  /** Its name first, then the others. */
  readonly names: readonly string[];
  readonly kind: PlaceKind;
  readonly address: string;
  readonly commune: string;
}

/** No two rows further apart are taken for one place without a shared reference. */
export const SAME_NAME_METERS = 300;
/** Beyond this, only a shared word of the name can tell. */
export const NEIGHBOUR_METERS = 60;
const LONGER_NAME_METERS = 100;
const SAME_SPOT_METERS = 8;
const SAME_POINT_METERS = 0.5;

/** Words that inventories add to a name or leave out as they please. */
const FILLERS = new Set(
  (
    'ancien ancienne anciens anciennes actuel actuelle actuellement puis ou dit dite dits dites ' +
    'paroissial paroissiale particulier situe situee former old parish'
  ).split(' '),
);

/** A street has many houses, but seldom two of these side by side. */
const LONE_KINDS: Readonly<Partial<Record<PlaceKind, string>>> = {
  church: 'church',
  cathedral: 'church',
  chapel: 'chapel',
  abbey: 'abbey',
  mosque: 'mosque',
  castle: 'castle',
  palace: 'castle',
  lighthouse: 'lighthouse',
  bridge: 'bridge',
  theatre: 'theatre',
};

/** The words that say which place it is: none in "Ancienne église". */
export function tellingWords(name: string, commune = ''): string[] {
  const place = searchWords(commune);
  return searchWords(name).filter(
    (word) => !FILLERS.has(word) && !isKindWord(word) && !place.includes(word),
  );
}

/**
 * How surely two descriptions without a shared reference are one place: 0 when they are not, and
 * higher for the better evidence, then for the nearer.
 */
export function sameness(a: Described, b: Described, distanceM: number): number {
  const grade = gradeOf(a, b, distanceM);
  return grade && grade + 1 / (2 + distanceM);
}

function gradeOf(a: Described, b: Described, distanceM: number): number {
  const isSameKind = (LONE_KINDS[a.kind] ?? a.kind) === (LONE_KINDS[b.kind] ?? b.kind);
  const isLone = a.kind in LONE_KINDS;
  const address = compareAddresses(a.address, b.address);
  if (!isSameKind || (address === 'other' && a.kind === 'house')) return 0;

  const commune = `${a.commune} ${b.commune}`;
  const [ours, theirs] = [a, b].map(({ names }) =>
    names.map((name) => tellingWords(name, commune)).filter((words) => words.length > 0),
  ) as [string[][], string[][]];
  const somePair = (test: (x: string[], y: string[]) => boolean): boolean =>
    ours.some((x) => theirs.some((y) => test(x, y) || test(y, x)));

  // "Maison du 16e siècle" and "Croix de chemin" name many neighbours alike.
  const reachM = isLone || a.kind !== 'house' ? SAME_NAME_METERS : NEIGHBOUR_METERS;
  if (distanceM <= reachM && somePair((x, y) => x.length === y.length && within(x, y))) return 4;
  if (distanceM <= Math.min(reachM, LONGER_NAME_METERS) && somePair(holdsName)) return 3;
  if (distanceM > NEIGHBOUR_METERS) return 0;
  if (address === 'same' && a.kind === 'house') return 2;

  const isOneUnnamed = ours.length === 0 || theirs.length === 0;
  if (isOneUnnamed) return isLone || distanceM <= SAME_SPOT_METERS ? 1 : 0;
  // Statues and furnishings share their building's point; anything else there was renamed.
  return distanceM <= SAME_POINT_METERS && a.kind !== 'statue' && a.kind !== 'object' ? 1 : 0;
}

function holdsName(shorter: string[], longer: string[]): boolean {
  return within(shorter, longer) && shorter.some((word) => !word.startsWith('saint'));
}

function within(words: string[], others: string[]): boolean {
  return words.every((word) => others.includes(word));
}

/** Only numbered addresses tell anything: a street alone holds many houses. */
function compareAddresses(a: string, b: string): 'same' | 'other' | 'unknown' {
  if (!/\d/.test(a) || !/\d/.test(b)) return 'unknown';
  const [ours, theirs] = [searchWords(a), searchWords(b)];
  return within(ours, theirs) || within(theirs, ours) ? 'same' : 'other';
}
