import { Injectable, inject } from '@angular/core';
import type { PlaceDetail } from '../../../models/place-detail.model';
import type { NearbyPlace, Place } from '../../../models/place.model';
import type { Position } from '../../../models/position.model';
import { isWithin } from '../../../utils/map-tiles';
import type { SearchIndex } from '../../../utils/search-index';
import {
  AREA_BATCH_PREFIX,
  AREA_INDEX_FILE,
  type Area,
  type AreaEntry,
} from '../../models/area.model';
import type { Stored } from '../../models/storage.model';
import { placesNear } from '../../utils/nearby-places';
import { parsePhotoUrl, photoFileName } from '../../utils/photo-files';
import { FileStoreService } from '../file-store.service';
import { AreaListService } from './area-list.service';

interface Catalogue {
  readonly places: readonly Place[];
  readonly entries: ReadonlyMap<string, AreaEntry & { readonly area: Area }>;
  searchIndex?: SearchIndex<AreaEntry>;
}

/** Answers, from the downloaded areas, what the server would be asked. */
@Injectable({ providedIn: 'root' })
export class AreaPlacesService {
  private readonly files = inject(FileStoreService);
  private readonly list = inject(AreaListService);
  private loaded: { folders: string; catalogue: Promise<Catalogue> } | undefined;

  /** Reads the indexes ahead of the first question. */
  preload(): void {
    void this.catalogue();
  }

  async places(): Promise<readonly Place[]> {
    return (await this.catalogue()).places;
  }

  async nearby(position: Position, radiusM: number): Promise<NearbyPlace[]> {
    return placesNear(await this.places(), position, radiusM);
  }

  /** The area that holds this position, if any. Around it, the device knows every listed place. */
  async areaAt(position: Position): Promise<Area | undefined> {
    return (await this.list.current()).find(({ bounds }) => isWithin(position, bounds));
  }

  async covers(position: Position): Promise<boolean> {
    return (await this.areaAt(position)) !== undefined;
  }

  async search(query: string): Promise<Place[]> {
    const catalogue = await this.catalogue();
    if (catalogue.places.length === 0) return [];
    const { SearchIndex } = await import('../../../utils/search-index');
    catalogue.searchIndex ??= new SearchIndex<AreaEntry>(
      [...catalogue.entries.values()],
      ({ searchText }) => searchText,
    );
    return catalogue.searchIndex.search(query).map(({ place }) => place);
  }

  async page(id: string): Promise<Stored<PlaceDetail> | undefined> {
    const entry = (await this.catalogue()).entries.get(id);
    if (!entry) return undefined;
    const { area, batch } = entry;
    const pages = await this.files.readJson<PlaceDetail[]>(area.folder, AREA_BATCH_PREFIX + batch);
    const value = pages?.find((page) => page.id === id);
    return value && { value, storedAt: area.storedAt };
  }

  /** The server no longer shows this place, so no area may. */
  async forget(id: string): Promise<void> {
    if (!(await this.catalogue()).entries.has(id)) return;
    for (const area of await this.list.current()) {
      const { folder } = area;
      const index = await this.readIndex(area);
      const entry = index.find(({ place }) => place.id === id);
      if (!entry) continue;
      const batchFile = AREA_BATCH_PREFIX + entry.batch;
      const pages = (await this.files.readJson<PlaceDetail[]>(folder, batchFile)) ?? [];
      const others = index.filter((other) => other !== entry);
      await this.files.write(folder, AREA_INDEX_FILE, JSON.stringify(others));
      await this.files.write(folder, batchFile, JSON.stringify(pages.filter((page) => page.id !== id)));
      const cover = parsePhotoUrl(entry.place.coverPhotoUrl);
      if (cover) await this.files.remove(folder, photoFileName({ id: cover.id, size: 'thumb' }));
      await this.list.put({ ...area, places: others.length });
    }
  }

  private async catalogue(): Promise<Catalogue> {
    const areas = await this.list.current();
    const folders = areas.map(({ folder, places }) => `${folder}:${places}`).join();
    if (this.loaded?.folders !== folders) this.loaded = { folders, catalogue: this.load(areas) };
    return this.loaded.catalogue;
  }

  /** Where areas overlap, the latest download speaks. */
  private async load(areas: readonly Area[]): Promise<Catalogue> {
    const entries = new Map<string, AreaEntry & { area: Area }>();
    for (const area of [...areas].sort((a, b) => a.storedAt - b.storedAt)) {
      for (const [id, { place }] of entries) if (isWithin(place, area.bounds)) entries.delete(id);
      for (const entry of await this.readIndex(area)) entries.set(entry.place.id, { ...entry, area });
    }
    return { entries, places: Array.from(entries.values(), ({ place }) => place) };
  }

  private async readIndex({ folder }: Area): Promise<AreaEntry[]> {
    return (await this.files.readJson<AreaEntry[]>(folder, AREA_INDEX_FILE)) ?? [];
  }
}
