import { NgTemplateOutlet } from '@angular/common';
import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  Injector,
  input,
  viewChild,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslatePipe, TranslateService } from '@ngx-translate/core';
import { RouterLink } from '@angular/router';
import { chatbubblesOutline, ellipsisHorizontal } from 'ionicons/icons';
import type { PlaceComment } from '../../../models/comment.model';
import { placeName } from '../../../utils/place-name';
import { CommentComponent } from '../../components/comment/comment.component';
import { MoreComponent } from '../../components/more/more.component';
import { PageComponent } from '../../components/page/page.component';
import { StaleNoteComponent } from '../../components/stale-note/stale-note.component';
import { StateComponent } from '../../components/state/state.component';
import { CommentService } from '../../services/comment.service';
import { LanguageService } from '../../services/language.service';
import { PlaceReadService } from '../../services/place-read.service';
import { SessionService } from '../../services/session.service';
import { SubjectMenuService } from '../../services/subject-menu.service';
import { CommentFormComponent } from './comment-form.component';

@Component({
  selector: 'hd-comments',
  imports: [
    CommentComponent,
    CommentFormComponent,
    IonIcon,
    MoreComponent,
    NgTemplateOutlet,
    PageComponent,
    RouterLink,
    StaleNoteComponent,
    StateComponent,
    TranslatePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './comments.page.html',
  styles: `
    /* What is off screen is neither laid out nor painted, so a thread of thousands scrolls smoothly. */
    li {
      content-visibility: auto;
      contain-intrinsic-block-size: auto 120px;
    }
    .actions {
      display: flex;
      flex-wrap: wrap;
      margin: -2px 0 -12px -9px;
    }
    .actions .hd-button {
      color: var(--hd-ink-soft);
      font-size: 0.875rem;
      outline-offset: -4px;
    }
    .actions .hd-icon-button {
      margin-left: auto;
      color: var(--hd-ink-soft);
      font-size: 18px;
      outline-offset: -4px;
    }
  `,
})
export class CommentsPage {
  private readonly injector = inject(Injector);
  private readonly menus = inject(SubjectMenuService);
  private readonly reads = inject(PlaceReadService);
  private readonly translate = inject(TranslateService);
  private readonly locale = inject(LanguageService).locale;
  protected readonly comments = inject(CommentService);
  protected readonly me = inject(SessionService).me;

  readonly id = input.required<string>();
  /** Set by the place's Comment button, which comes here to write. */
  readonly write = input<string>();

  private readonly page = viewChild.required(PageComponent);
  private readonly form = viewChild(CommentFormComponent);
  protected readonly icons = { chatbubblesOutline, ellipsisHorizontal };
  protected readonly place = this.reads.place(this.id);
  protected readonly thread = this.reads.comments(this.id);
  protected readonly name = computed(() => {
    const place = this.place.value();
    return place ? placeName(place, this.locale()) : '';
  });
  protected readonly byId = computed(
    () => new Map(this.thread.items().map((comment) => [comment.id, comment])),
  );
  protected readonly missing = computed(() => this.thread.failed()?.kind === 'refused');
  private readonly readCount = computed(() => this.thread.value()?.items.length ?? 0);
  protected readonly read = computed(() =>
    this.thread.items().slice(0, this.thread.hasMore() ? this.readCount() : undefined),
  );
  /** The member's own new comments, when slices that are not read yet lie between. */
  protected readonly beyond = computed(() => this.thread.items().slice(this.read().length));

  ionViewDidEnter(): void {
    if (this.write() !== undefined) this.form()?.focus();
  }

  protected nameOf({ author }: PlaceComment): string {
    return author?.displayName ?? (this.translate.instant('comments.deletedUser') as string);
  }

  protected reply(comment: PlaceComment): void {
    this.form()?.answer({ id: comment.id, name: this.nameOf(comment) });
  }

  protected async openMenu({ id, author, state }: PlaceComment): Promise<void> {
    const place = this.place.value();
    const subject = { type: 'comment', id, author, place, hidden: state === 'hidden' } as const;
    if (await this.menus.open(subject)) await this.thread.reload();
  }

  protected showNewest(): void {
    afterNextRender(() => void this.page().scrollToBottom(), { injector: this.injector });
  }
}
