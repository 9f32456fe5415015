import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { PagedRead } from '../../services/read-pages';

@Component({
  selector: 'hd-load-more',
  imports: [TranslatePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (list().moreFailed()) {
      <p class="hd-note danger" role="alert">{{ 'common.failed' | translate }}</p>
    }
    @if (list().hasMore()) {
      <button
        type="button"
        class="hd-button block"
        [attr.aria-disabled]="list().loadingMore()"
        (click)="list().loadMore()"
      >
        {{ 'common.more' | translate }}
      </button>
    }
  `,
  styles: `
    :host > * {
      margin-top: 16px;
    }
  `,
})
export class LoadMoreComponent {
  readonly list = input.required<Omit<PagedRead<unknown>, 'update'>>();
}
