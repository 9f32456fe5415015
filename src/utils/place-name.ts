import type { Locale } from '../models/locale.model';
import type { Place } from '../models/place.model';

export type NamedPlace = Pick<Place, 'name'> & Partial<Pick<Place, 'nameEn'>>;

export function placeName({ name, nameEn }: NamedPlace, locale: Locale): string {
  return locale === 'en' && nameEn ? nameEn : name;
}
