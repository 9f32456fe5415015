import { isDeepStrictEqual } from 'node:util';
import { LOCALES } from '../../../models/locale.model';
import { placeSearchText, searchWords } from '../../../utils/search-text';
import type {
  CatalogueEntry,
  CatalogueFields,
  EntryChange,
  FieldTrust,
  StagedRow,
} from '../../models/catalogue-entry.model';
import { emptyContent, mergeContent } from './merge-content';
import { tellingWords } from './same-place';
import { OTHER_NAMES_MAX } from './stage-place';

const PLAIN_FIELDS = [
  'name',
  'nameEn',
  'category',
  'kind',
  'description',
  'address',
  'commune',
  'region',
  'countryCode',
  'openingHours',
  'wheelchair',
  'website',
  'parentId',
] as const;

const CHANGING_FIELDS = [
  ...PLAIN_FIELDS,
  'otherNames',
  'lat',
  'lng',
  'facts',
  'prominence',
] as const;

/** A person's edit of the one also holds the other. */
const TIED_FIELDS: Readonly<Record<string, string>> = { lat: 'lng', lng: 'lat', kind: 'category' };

/** About a decimetre: exports round their coordinates differently. */
const SAME_POINT_DEGREES = 1e-6;

const PERSON: FieldTrust = { '*': 1000 };

export function isEdited({ editedFields }: CatalogueEntry, field: string): boolean {
  return editedFields.includes(field) || editedFields.includes(TIED_FIELDS[field] ?? field);
}

/** What a place becomes once it has learnt from a row. With `fillOnly`, no value is replaced. */
export function mergePlace(
  held: CatalogueEntry,
  row: StagedRow,
  { fillOnly = false } = {},
): CatalogueEntry {
  const taken: Record<string, number> = {};
  const outranks = (field: string): boolean =>
    !fillOnly && trustOf(row.importTrust, field) >= trustOf(held.importTrust, field);
  const take = (field: string, values: Partial<CatalogueFields>): void => {
    if (isEdited(held, field)) return;
    Object.assign(merged, values);
    taken[field] = trustOf(row.importTrust, field);
  };
  const merged = { ...held };

  for (const field of PLAIN_FIELDS) {
    const value = row[field];
    if (!value || value === held[field]) continue;
    if (field === 'name' && !mayRename(held, row)) continue;
    // Having no parent is not a blank: it is what keeps a place on the map.
    const isBlank = !held[field] && field !== 'parentId';
    if (isBlank || outranks(field)) take(field, { [field]: value });
  }

  const { lat, lng } = row;
  if (lat !== undefined && lng !== undefined && outranks('lat')) {
    const shift = Math.max(Math.abs(lat - held.lat), Math.abs(lng - held.lng));
    if (shift > SAME_POINT_DEGREES) take('lat', { lat, lng });
  }

  if (row.facts) {
    const leads = outranks('facts') || Object.keys(held.facts).length === 0;
    const facts =
      leads && !fillOnly ? { ...held.facts, ...row.facts } : { ...row.facts, ...held.facts };
    if (!isDeepStrictEqual(facts, held.facts)) take('facts', { facts });
    if (!leads) delete taken['facts'];
  }

  merged.prominence = Math.max(held.prominence, row.prominence ?? 0);
  if (!isEdited(held, 'otherNames')) merged.otherNames = otherNamesOf(held, merged, row);
  merged.contents = mergeContents(held, row, fillOnly);
  if (Object.keys(taken).length > 0) {
    merged.importTrust = { ...(held.importTrust ?? PERSON), ...taken };
  }
  return merged;
}

/** What differs between two states of a place; undefined when nothing does. */
export function changeBetween(
  before: CatalogueEntry,
  after: CatalogueEntry,
): EntryChange | undefined {
  const fields = CHANGING_FIELDS.filter((field) => !isDeepStrictEqual(before[field], after[field]));
  const contents = after.contents.filter((content) => !before.contents.includes(content));
  if (fields.length === 0 && contents.length === 0) return undefined;
  const stateOf = (entry: CatalogueEntry): EntryChange['before'] => ({
    fields: Object.fromEntries([...fields, 'importTrust' as const].map((key) => [key, entry[key]])),
    contents: entry.contents.filter((own) => contents.some(({ locale }) => locale === own.locale)),
  });
  return { placeId: before.id, before: stateOf(before), after: stateOf(after) };
}

export function withSearchText(entry: CatalogueEntry): CatalogueEntry {
  return { ...entry, searchText: placeSearchText(entry) };
}

/** One source's "Immeuble" does not replace another's "Immeuble des Cariatides". */
function mayRename(held: CatalogueEntry, row: StagedRow): boolean {
  if (row.fault === 'no_name') return false;
  const isTelling = ({ name }: { name: string }): boolean => tellingWords(name).length > 0;
  const isOwn = trustOf(row.importTrust, 'name') === trustOf(held.importTrust, 'name');
  return isOwn || isTelling(row) || !isTelling(held);
}

function trustOf(trust: FieldTrust | null, field: string): number {
  const known = trust ?? PERSON;
  return known[field] ?? known['*'] ?? 0;
}

/** A name that lost to another source's stays searchable; one that its own source corrected goes. */
function otherNamesOf(
  held: CatalogueEntry,
  merged: CatalogueEntry,
  row: StagedRow,
): readonly string[] {
  if (row.name === held.name && !row.otherNames?.length) return held.otherNames;
  const isOtherSource = trustOf(row.importTrust, 'name') !== trustOf(held.importTrust, 'name');
  const offered = [...(isOtherSource ? [held.name, row.name] : []), ...(row.otherNames ?? [])];
  const names = [...held.otherNames];
  const known = new Set(searchWords([merged.name, merged.nameEn, ...names].join(' ')));
  for (const name of offered) {
    const words = searchWords(name);
    if (names.length >= OTHER_NAMES_MAX || words.every((word) => known.has(word))) continue;
    if (names.includes(name) || name === merged.name) continue;
    names.push(name);
    for (const word of words) known.add(word);
  }
  return names;
}

function mergeContents(
  held: CatalogueEntry,
  { contents }: StagedRow,
  fillOnly: boolean,
): CatalogueEntry['contents'] {
  if (!contents) return held.contents;
  return LOCALES.flatMap((locale) => {
    const own = held.contents.find((content) => content.locale === locale);
    const incoming = contents.find((content) => content.locale === locale);
    const start = own ?? emptyContent(locale);
    const merged = incoming ? mergeContent(start, incoming, { fillOnly }) : start;
    return own || merged !== start ? [merged] : [];
  });
}
