import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  Injector,
  input,
  linkedSignal,
  viewChild,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslatePipe } from '@ngx-translate/core';
import {
  add,
  chevronBack,
  chevronForward,
  close,
  ellipsisHorizontal,
  remove,
} from 'ionicons/icons';
import type { PlaceDetail } from '../../../models/place-detail.model';
import { resizedPhotoUrl } from '../../../utils/photo-url';
import { PlaceNamePipe } from '../../pipes/place-name.pipe';
import { LanguageService } from '../../services/language.service';
import { SheetService } from '../../services/sheet.service';
import { SubjectMenuService } from '../../services/subject-menu.service';
import { PhotoCreditComponent } from '../credit/photo-credit.component';
import { PictureDirective } from '../picture.directive';
import { SlidesDirective } from './slides.directive';

/** A place's photos, whole and on black: swipe or use the arrows, zoom to see the carving. */
@Component({
  selector: 'hd-photo-viewer',
  imports: [
    IonIcon,
    PhotoCreditComponent,
    PictureDirective,
    PlaceNamePipe,
    SlidesDirective,
    TranslatePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '(document:keydown.arrowleft)': 'turn(-1)', '(document:keydown.arrowright)': 'turn(1)' },
  templateUrl: './photo-viewer.component.html',
  styleUrl: './photo-viewer.component.css',
})
export class PhotoViewerComponent {
  private readonly injector = inject(Injector);
  private readonly menus = inject(SubjectMenuService);
  protected readonly sheets = inject(SheetService);
  protected readonly locale = inject(LanguageService).locale;

  readonly place = input.required<PlaceDetail>();
  readonly start = input(0);

  private readonly slides = viewChild.required(SlidesDirective);
  protected readonly icons = {
    add,
    chevronBack,
    chevronForward,
    close,
    ellipsisHorizontal,
    remove,
  };
  protected readonly resized = resizedPhotoUrl;
  protected readonly index = linkedSignal(this.start);
  protected readonly photo = computed(() => this.place().photos[this.index()]);
  protected readonly zoomed = linkedSignal({ source: this.index, computation: () => false });

  /** The viewer closes with true when the photo is no longer among the place's. */
  protected async openMenu(): Promise<void> {
    const photo = this.photo();
    if (!photo) return;
    const { id, ownerId, credit } = photo;
    const author = ownerId ? { id: ownerId, displayName: credit.author ?? '' } : null;
    const changed = await this.menus.open({ type: 'photo', id, author, place: this.place() });
    if (changed) await this.sheets.close(true);
  }

  protected turn(by: number): void {
    if (!this.zoomed()) this.slides().step(by);
  }

  /** Keeps the point that was tapped, or else the centre, where it was. */
  protected toggleZoom(row: HTMLElement, tap?: MouseEvent): void {
    const slide = row.children[this.index()];
    if (!slide) return;
    const box = slide.getBoundingClientRect();
    const x = tap ? (tap.clientX - box.left) / box.width : 0.5;
    const y = tap ? (tap.clientY - box.top) / box.height : 0.5;
    this.zoomed.update((zoomed) => !zoomed);
    afterNextRender(
      () => {
        slide.scrollTo(x * (slide.scrollWidth - box.width), y * (slide.scrollHeight - box.height));
      },
      { injector: this.injector },
    );
  }
}
