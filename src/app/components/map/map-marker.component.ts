import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { placeName } from '../../../utils/place-name';
import type { MapMarker } from '../../models/map-view.model';
import { CountPipe } from '../../pipes/count.pipe';
import { LanguageService } from '../../services/language.service';
import { PlaceThumbComponent } from '../place-thumb/place-thumb.component';

/** A place's picture under an arch, with a count when it stands for more; or a plain counted disc. */
@Component({
  selector: 'hd-map-marker',
  imports: [CountPipe, PlaceThumbComponent, TranslatePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.selected]': 'selected()' },
  template: `
    @let count = marker().count;
    <button
      type="button"
      [class]="picture() ? 'pin' : 'disc'"
      [style.--digits]="count.toString().length"
      [attr.data-count]="count"
      [attr.aria-label]="
        count === 1
          ? name()
          : ((name() ? 'map.groupWith' : 'map.group') | translate: { count, name: name() })
      "
    >
      @if (picture(); as place) {
        <hd-place-thumb [place]="place" />
      }
      @if (count > 1) {
        <span class="count" [attr.data-text]="count | count: locale()"></span>
      }
    </button>
    @if (marker().named) {
      <span class="name" aria-hidden="true" [attr.data-text]="name()"></span>
    }
  `,
  styleUrl: './map-marker.component.css',
})
export class MapMarkerComponent {
  readonly marker = input.required<MapMarker>();
  readonly selected = input(false);

  protected readonly locale = inject(LanguageService).locale;
  protected readonly picture = computed(() => {
    const { face } = this.marker();
    return face && { kind: face.kind, coverPhotoUrl: face.coverPhotoUrl ?? null };
  });
  protected readonly name = computed(() => {
    const { face } = this.marker();
    return face ? placeName({ name: face.name, nameEn: face.nameEn ?? null }, this.locale()) : '';
  });
}
