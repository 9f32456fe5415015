@let shown = place.value();
@let other = twin();
<hd-place-editor [place]="place">
  @if (shown && other) {
    <div class="hd-stack">
      <fieldset>
        <legend>{{ 'merge.which' | translate }}</legend>
        @for (each of [shown, other]; track each.id) {
          <label class="hd-choice">
            <input
              type="radio"
              name="kept"
              [checked]="each.id === keptId()"
              (change)="keptId.set(each.id)"
            />
            <hd-place-thumb [place]="each" />
            <span>
              <span class="hd-name">{{ each.name }}</span>
              <span class="hd-caption">
                {{ 'category.' + each.category | translate }} ·
                {{ 'place.checkCount' | translate: { count: each.checkCount } }}
              </span>
              <hd-place-status [status]="each.status" />
            </span>
          </label>
        }
      </fieldset>
      <p class="hd-caption">
        {{
          'merge.apart'
            | translate: { distance: (distanceMeters(shown, other) | distance: locale()) }
        }}
      </p>
      <p class="hd-note">{{ 'merge.effect' | translate }}</p>
    </div>
  } @else if (shown) {
    <h2 class="hd-heading">{{ 'merge.same' | translate }}</h2>
    <hd-read-state [read]="around" />
    <ul class="hd-list">
      @for (neighbour of neighbours(); track neighbour.id) {
        <li>
          <hd-place-row
            [place]="neighbour"
            [distanceM]="neighbour.distanceM"
            [link]="false"
            (chosen)="choose(shown, neighbour)"
          />
        </li>
      }
    </ul>
    @if (around.value() && neighbours().length === 0) {
      <p class="hd-soft">{{ 'merge.noNeighbour' | translate }}</p>
    }
  }

  @if (shown) {
    <div hdFooter class="hd-actions">
      @if (other) {
        <button type="button" class="hd-button" (click)="twin.set(null)">
          {{ 'common.cancel' | translate }}
        </button>
        <button type="button" class="hd-button primary" (click)="merge(shown, other)">
          {{ 'merge.action' | translate }}
        </button>
      } @else {
        <button type="button" class="hd-button" (click)="search(shown)">
          {{ 'merge.search' | translate }}
        </button>
      }
    </div>
  }
</hd-place-editor>
