import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  inject,
  input,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslatePipe, TranslateService } from '@ngx-translate/core';
import { headsetOutline, pause, play, stop } from 'ionicons/icons';
import type { PlaceDetail } from '../../../models/place-detail.model';
import { placeName } from '../../../utils/place-name';
import { LanguageService } from '../../services/language.service';
import { SpeechService } from '../../services/speech.service';
import { type Phrase, toPhrases } from '../../utils/speech';
import { tellStory } from '../../../utils/story';

/** Reads the place aloud, each section in the language that it is written in. */
@Component({
  selector: 'hd-listen',
  imports: [IonIcon, TranslatePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!hasText()' },
  template: `
    <button type="button" class="hd-button small" (click)="toggle()">
      <ion-icon [icon]="icons[step()]" aria-hidden="true" />
      {{ 'listen.' + step() | translate }}
    </button>
    @if (step() !== 'start') {
      <button
        type="button"
        class="hd-icon-button"
        [attr.aria-label]="'listen.stop' | translate"
        (click)="speech.stop()"
      >
        <ion-icon [icon]="icons.stop" aria-hidden="true" />
      </button>
      <progress
        [value]="speech.progress()"
        [attr.aria-label]="'listen.progress' | translate"
      ></progress>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
    }
    .hd-button {
      flex: 1;
    }
    .hd-icon-button {
      font-size: 16px;
    }
    progress {
      position: absolute;
      bottom: -7px;
      height: 3px;
    }
  `,
})
export class ListenComponent {
  private readonly translate = inject(TranslateService);
  private readonly locale = inject(LanguageService).locale;
  protected readonly speech = inject(SpeechService);

  readonly place = input.required<PlaceDetail>();

  protected readonly icons = { start: headsetOutline, pause, resume: play, stop };
  private readonly story = computed(() =>
    tellStory(this.place().content, this.locale()).filter((part) => part.paragraphs.length > 0),
  );
  protected readonly hasText = computed(
    () => this.story().length > 0 || this.place().description !== '',
  );
  /** What the main button does next. */
  protected readonly step = computed(() => {
    const reading = this.speech.reading();
    if (reading?.subject !== this.place().id) return 'start';
    return reading.paused ? 'resume' : 'pause';
  });

  constructor() {
    inject(DestroyRef).onDestroy(() => {
      if (this.step() !== 'start') this.speech.stop();
    });
  }

  protected toggle(): void {
    const step = this.step();
    if (step === 'start') this.speech.read(this.place().id, this.script());
    else this.speech[step]();
  }

  private script(): Phrase[] {
    const place = this.place();
    const locale = this.locale();
    const story = this.story();
    // A name or a description has no stated language; the story's is the best guess.
    const own = story[0]?.locale ?? locale;
    return [
      ...toPhrases(placeName(place, own), own),
      ...toPhrases(place.description, own),
      ...story.flatMap((part) => [
        { text: this.translate.instant(`story.${part.section}`) as string, locale },
        ...part.paragraphs.flatMap((paragraph) => toPhrases(paragraph, part.locale)),
      ]),
    ];
  }
}
