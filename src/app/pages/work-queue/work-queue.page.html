<hd-workspace [heading]="'queue.title' | translate" [scoped]="scoped()">
  @if (isAdmin() && territory()) {
    <div class="hd-segment" role="group" [attr.aria-label]="'queue.scope.label' | translate">
      <button type="button" [attr.aria-pressed]="!scoped()" (click)="adminByTerritory.set(false)">
        {{ 'queue.scope.uncovered' | translate }}
      </button>
      <button type="button" [attr.aria-pressed]="scoped()" (click)="adminByTerritory.set(true)">
        {{ 'queue.scope.territory' | translate }}
      </button>
    </div>
  }

  <div class="hd-chips" role="group" [attr.aria-label]="'workspace.filter' | translate">
    @for (filter of filters; track filter) {
      @let count = countOf(filter);
      <button
        type="button"
        class="hd-chip"
        [attr.aria-pressed]="filter === kind()"
        (click)="kind.set(filter)"
      >
        {{ 'queue.filter.' + (filter ?? 'all') | translate }}
        @if (count !== undefined) {
          <span class="count">{{ count | count: locale() }}</span>
        }
      </button>
    }
  </div>

  @if (countOf('place') && (kind() ?? 'place') === 'place') {
    <p class="hd-caption help">{{ 'queue.help' | translate }}</p>
  }

  <hd-read-state [read]="work" />
  @if (work.items().length > 0) {
    <ol class="hd-list">
      @for (item of work.items(); track item.id) {
        <li><hd-work-item [item]="item" (decided)="afterDecision(item)" /></li>
      }
    </ol>
  } @else if (work.value()) {
    <hd-state
      state="empty"
      [icon]="doneIcon"
      [heading]="'queue.empty.heading' | translate"
      [message]="'queue.empty.message' | translate"
    />
  }
  <hd-more [list]="work" [automatic]="false" />

  @if (digest.value(); as setting) {
    <div class="hd-section digest">
      <label class="hd-choice">
        <input
          #box
          type="checkbox"
          [checked]="setting.enabled"
          [disabled]="!setting.available && !setting.enabled"
          (change)="chooseDigest(box)"
        />
        <span>
          {{ 'queue.digest.label' | translate }}
          <span class="hd-caption">
            {{ (setting.available ? 'queue.digest.hint' : 'queue.digest.unavailable') | translate }}
          </span>
        </span>
      </label>
    </div>
  }
</hd-workspace>
