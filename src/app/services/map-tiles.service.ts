import { inject, Injectable } from '@angular/core';
import type { Bounds, MapCell, MapTile, TileAddress } from '../../models/map.model';
import type { Page } from '../../models/page.model';
import type { Place, PlaceCategory } from '../../models/place.model';
import { HttpService } from './http.service';

const KEPT_REPLIES = 200;
const FRESH_MS = 60_000;

/** The shared map. No token is sent, so that a CDN can answer, and panning back asks nothing. */
@Injectable({ providedIn: 'root' })
export class MapTilesService {
  private readonly http = inject(HttpService);
  private readonly kept = new Map<string, { at: number; reply: Promise<unknown> }>();
  private revision?: number;

  async tiles(addresses: readonly TileAddress[], category?: PlaceCategory): Promise<MapTile> {
    const tiles = await Promise.all(
      addresses.map(({ z, x, y }) =>
        this.get<Page<MapCell>>(`/api/map/${z}/${x}/${y}`, { category }),
      ),
    );
    const cells = tiles.flatMap(({ items }) => items);
    return {
      places: cells.flatMap(({ place }) => place ?? []),
      clusters: cells.filter(({ place }) => !place),
    };
  }

  async highlights(box: Bounds, category?: PlaceCategory): Promise<readonly Place[]> {
    return (await this.get<Page<Place>>('/api/map/highlights', { ...box, category })).items;
  }

  /** A new `revision` also gets past the copy that a CDN holds. */
  forget(revision?: number): void {
    this.revision = revision;
    this.kept.clear();
  }

  private get<Reply>(
    path: string,
    query: Record<string, string | number | undefined>,
  ): Promise<Reply> {
    const key = this.http.url(path, query);
    const known = this.kept.get(key);
    if (known && Date.now() - known.at < FRESH_MS) return known.reply as Promise<Reply>;

    const reply = this.http.json<Reply>({
      method: 'GET',
      path,
      query: { ...query, revision: this.revision },
    });
    reply.catch(() => this.kept.delete(key));
    this.kept.delete(key);
    this.kept.set(key, { at: Date.now(), reply });
    const [oldest = ''] = this.kept.keys();
    if (this.kept.size > KEPT_REPLIES) this.kept.delete(oldest);
    return reply;
  }
}
