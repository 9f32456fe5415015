<hd-workspace [heading]="'decisions.title' | translate" [scoped]="scoped()">
  <hd-read-state [read]="log" />
  @if (log.items().length > 0) {
    <ol class="hd-list">
      @for (entry of log.items(); track entry.sequence) {
        <li>
          <div class="hd-row">
            <div class="grow" [id]="'decision-' + entry.sequence">
              <p>
                <b>{{ 'decisions.' + entry.subjectType + '.' + entry.action | translate }}</b>
                @if (entry.placeId) {
                  · <a [routerLink]="['/places', entry.placeId]">{{ entry.placeName }}</a>
                }
              </p>
              @if (entry.subjectText) {
                <p class="excerpt hd-soft" dir="auto">{{ entry.subjectText }}</p>
              }
              @if (entry.reason; as reason) {
                <p>{{ 'decisions.reason' | translate: { reason } }}</p>
              }
              <p class="hd-caption">
                <bdi>{{ entry.actorName ?? ('comments.deletedUser' | translate) }}</bdi> ·
                {{ entry.at | localDate: locale() : 'dateTime' }}
              </p>
            </div>
            @if (entry.subjectType === 'photo') {
              <img
                #picture
                hdPrivate
                [alt]="'queue.about.photo' | translate"
                [hdPicture]="photoUrl(entry.subjectId, 'thumb')"
                (error)="picture.hidden = true"
              />
            }
            @if (entry.undoable) {
              <button
                type="button"
                class="hd-button small"
                [attr.aria-describedby]="'decision-' + entry.sequence"
                (click)="undo(entry)"
              >
                {{ 'decisions.undo' | translate }}
              </button>
            }
          </div>
        </li>
      }
    </ol>
  } @else if (log.value()) {
    <hd-state
      state="empty"
      [icon]="icon"
      [heading]="'decisions.empty.heading' | translate"
      [message]="'decisions.empty.message' | translate"
    />
  }
  <hd-more [list]="log" />
</hd-workspace>
