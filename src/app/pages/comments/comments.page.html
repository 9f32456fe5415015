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
      [icon]="emptyIcon"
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

<ng-template #list let-groups>
  @if (groups.length > 0) {
    <div class="hd-list" role="list">
      @for (lines of groups; track $index) {
        <hd-comment-group
          [lines]="lines"
          (reply)="reply($event)"
          (remove)="comments.delete($event, thread)"
          (menu)="openMenu($event)"
        />
      }
    </div>
  }
</ng-template>
