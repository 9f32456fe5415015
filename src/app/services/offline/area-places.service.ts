import { Injectable, inject } from '@angular/core';
import type { PlaceDetail } from '../../../models/place-detail.model';
import { isWithin } from '../../../utils/map-tiles';
import {
  AREA_BATCH_PREFIX,
  AREA_INDEX_FILE,
  type Area,
  type AreaEntry,
} from '../../models/area.model';
import type { Stored } from '../../models/storage.model';
import { parsePhotoUrl, photoFileName } from '../../utils/photo-files';
import { FileStoreService } from '../file-store.service';
import { AreaListService } from './area-list.service';

interface Catalogue {
  readonly all: readonly AreaEntry[];
  readonly entries: ReadonlyMap<string, AreaEntry & { readonly area: Area }>;
}

/** The places and pages that the downloaded areas hold. */
@Injectable({ providedIn: 'root' })
export class AreaPlacesService {
  private readonly files = inject(FileStoreService);
  private readonly list = inject(AreaListService);
  private loaded: { folders: string; catalogue: Promise<Catalogue> } | undefined;

  /** The same array for as long as no area changes. */
  async entries(): Promise<readonly AreaEntry[]> {
    return (await this.catalogue()).all;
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
      await this.files.write(
        folder,
        batchFile,
        JSON.stringify(pages.filter((page) => page.id !== id)),
      );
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
      for (const entry of await this.readIndex(area))
        entries.set(entry.place.id, { ...entry, area });
    }
    return { entries, all: [...entries.values()] };
  }

  private async readIndex({ folder }: Area): Promise<AreaEntry[]> {
    return (await this.files.readJson<AreaEntry[]>(folder, AREA_INDEX_FILE)) ?? [];
  }
}
