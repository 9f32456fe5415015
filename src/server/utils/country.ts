import { iso1A2Code } from '@rapideditor/country-coder';

/**
 * The ISO 3166-1 code of the country at a position, with no network; null on the high seas.
 * Overseas territories count as their country: Fort-de-France is in `FR`.
 */
export function countryCodeAt({ lat, lng }: { lat: number; lng: number }): string | null {
  return iso1A2Code([lng, lat]);
}
