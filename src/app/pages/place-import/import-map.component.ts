import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { ImportSummary, PreviewedPlace } from '../../../models/place-import.model';
import { boundsOf } from '../../../utils/map-tiles';
import { MapComponent } from '../../components/map/map.component';
import { TerritoriesService } from '../../services/territories.service';
import { WorkspaceService } from '../../services/workspace.service';
import { sameJson } from '../../utils/same-json';

const PICKED_MAX = 8;

/** Where the rows of a file fall, against the outline of the territory. */
@Component({
  selector: 'hd-import-map',
  imports: [MapComponent, TranslatePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h3 class="hd-heading">{{ 'imports.map.heading' | translate }}</h3>
    <hd-map
      [label]="'imports.map.label' | translate"
      [places]="pins()"
      [view]="view()"
      [boundary]="territory.value()?.boundary"
      [selectedId]="picked()[0]?.id"
      (placesPicked)="pick($event)"
      (groundTapped)="pick([])"
    />
    <div role="status">
      @for (place of picked(); track place.id) {
        <p>
          <span class="hd-name">{{ place.name }}</span>
          <span class="hd-caption">
            {{ 'imports.row' | translate: { row: place.row } }} ·
            {{ 'kind.' + place.kind | translate }} ·
            {{ 'imports.figure.' + place.outcome | translate: { count: 1 } }}
          </span>
        </p>
      } @empty {
        <p class="hd-caption">
          {{ 'imports.map.hint' | translate }}
          @if (isSample()) {
            {{ 'imports.map.sample' | translate: { count: places().length } }}
          }
        </p>
      }
    </div>
  `,
  styles: `
    hd-map {
      height: min(26rem, 50vh);
      margin-block: 12px 8px;
      overflow: hidden;
      border: 1px solid var(--hd-line);
      border-radius: var(--hd-radius);
    }
    span {
      display: block;
    }
    p + p {
      margin-top: 8px;
    }
  `,
})
export class ImportMapComponent {
  private readonly workspace = inject(WorkspaceService);

  readonly places = input.required<readonly PreviewedPlace[]>();
  readonly summary = input.required<ImportSummary>();

  private readonly pickedIds = signal<readonly string[]>([]);
  protected readonly territory = inject(TerritoriesService).detail(
    () => this.workspace.territory()?.id,
  );
  // Every poll brings the same places anew, which must not move the map from under the user.
  protected readonly pins = computed(
    () => this.places().map((place) => ({ ...place, id: String(place.row) })),
    { equal: sameJson },
  );
  protected readonly view = computed(
    () => {
      const bounds = boundsOf(this.pins());
      return bounds && { bounds };
    },
    { equal: sameJson },
  );
  protected readonly picked = computed(() =>
    this.pins().filter(({ id }) => this.pickedIds().includes(id)),
  );
  protected readonly isSample = computed(() => {
    const { created, updated, unchanged } = this.summary();
    return this.places().length < created + updated + unchanged;
  });

  protected pick(places: readonly { id: string }[]): void {
    this.pickedIds.set(places.slice(0, PICKED_MAX).map(({ id }) => id));
  }
}
