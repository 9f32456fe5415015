import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { TabBarComponent } from './components/tab-bar/tab-bar.component';
import { LanguageService } from './services/language.service';

@Component({
  selector: 'hd-root',
  imports: [IonApp, IonRouterOutlet, TabBarComponent],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-app>
      @if (language.ready()) {
        <hd-tab-bar class="rail" />
        <div class="pages"><ion-router-outlet /></div>
      }
    </ion-app>
  `,
  styles: `
    ion-app {
      flex-direction: row;
    }
    .pages {
      position: relative;
      flex: 1;
      min-width: 0;
    }
  `,
})
export class AppComponent {
  protected readonly language = inject(LanguageService);
}
