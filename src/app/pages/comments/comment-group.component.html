@for (line of lines(); track line.comment.id) {
  @let comment = line.comment;
  <hd-comment role="listitem" [comment]="comment" [parent]="line.parent">
    <div class="actions">
      @if (comment.unsent && comment.unsent !== 'pending') {
        <a class="hd-button plain" routerLink="/profile/not-sent">{{
          'comments.seeWhy' | translate
        }}</a>
      } @else if (comment.state === 'visible') {
        <button type="button" class="hd-button plain" (click)="reply.emit(comment)">
          {{ 'comments.reply' | translate }}
        </button>
      }
      @if (comment.authorId === me()?.id) {
        <button type="button" class="hd-button plain" (click)="remove.emit(comment)">
          {{ 'common.delete' | translate }}
        </button>
      } @else {
        <button
          type="button"
          class="hd-icon-button"
          aria-haspopup="dialog"
          [attr.aria-label]="
            'comments.options'
              | translate
                : { name: comment.author?.displayName ?? ('comments.deletedUser' | translate) }
          "
          (click)="menu.emit(comment)"
        >
          <ion-icon [icon]="menuIcon" aria-hidden="true" />
        </button>
      }
    </div>
  </hd-comment>
}
