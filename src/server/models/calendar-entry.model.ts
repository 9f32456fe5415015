import type { PlaceEvent } from '../../models/event.model';
import type { Place } from '../../models/place.model';

/** An event with what a calendar says of its venue. */
export type CalendarEntry = PlaceEvent &
  Pick<Place, 'name' | 'nameEn' | 'address' | 'commune' | 'lat' | 'lng'>;
