import type { PlaceDetail } from '../../models/place-detail.model';
import { placeSearchText } from '../../utils/search-text';
import type { AreaEntry } from '../models/area.model';
import { summaryOf } from './pending-overlay';

export function areaEntry(page: PlaceDetail, batch: number): AreaEntry {
  return { place: summaryOf(page), searchText: placeSearchText(page), batch };
}
