<hd-page [heading]="'comments.title' | translate" [subheading]="name()" [back]="'/places/' + id()">
  <hd-stale-note [storedAt]="thread.storedAt()" (retry)="thread.reload()" />
  @if (missing()) {
    <hd-state
      state="empty"
      [heading]="'place.missing.heading' | translate"
      [message]="'place.missing.message' | translate"
    />
  } @else if (thread.loading()) {
    <hd-state state="loading" skeleton="text" />
  } @else if (thread.failed()) {
    <hd-state [state]="thread.offline() ? 'offline' : 'failed'" (retry)="thread.reload()" />
  } @else if (thread.items().length === 0) {
    <hd-state
      state="empty"
      [icon]="icons.chatbubblesOutline"
      [heading]="'comments.none.heading' | translate"
      [message]="'comments.none.message' | translate"
    />
  }
  <ng-container [ngTemplateOutlet]="list" [ngTemplateOutletContext]="{ $implicit: read() }" />
  <hd-more [list]="thread" [automatic]="beyond().length === 0" />
  <ng-container [ngTemplateOutlet]="list" [ngTemplateOutletContext]="{ $implicit: beyond() }" />

  @if (!missing() && place.value()?.status !== 'hidden') {
    <hd-comment-form hdFooter [placeId]="id()" [placeName]="name()" (queued)="showNewest()" />
  }
</hd-page>

<ng-template #list let-items>
  @if (items.length > 0) {
    <ol class="hd-list">
      @for (comment of items; track comment.id) {
        <li>
          <hd-comment [comment]="comment" [parent]="byId().get(comment.parentId)">
            <div class="actions">
              @if (comment.unsent && comment.unsent !== 'pending') {
                <a class="hd-button plain" routerLink="/profile/not-sent">{{
                  'comments.seeWhy' | translate
                }}</a>
              } @else if (comment.state === 'visible') {
                <button type="button" class="hd-button plain" (click)="reply(comment)">
                  {{ 'comments.reply' | translate }}
                </button>
              }
              @if (comment.authorId === me()?.id) {
                <button
                  type="button"
                  class="hd-button plain"
                  (click)="comments.delete(comment, thread)"
                >
                  {{ 'common.delete' | translate }}
                </button>
              } @else {
                <button
                  type="button"
                  class="hd-icon-button"
                  aria-haspopup="dialog"
                  [attr.aria-label]="'menu.open' | translate"
                  (click)="openMenu(comment)"
                >
                  <ion-icon [icon]="icons.ellipsisHorizontal" aria-hidden="true" />
                </button>
              }
            </div>
          </hd-comment>
        </li>
      }
    </ol>
  }
</ng-template>
