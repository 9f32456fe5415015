import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslatePipe } from '@ngx-translate/core';
import { add, mapOutline } from 'ionicons/icons';
import { MoreComponent } from '../../components/more/more.component';
import { ReadStateComponent } from '../../components/read-state/read-state.component';
import { SearchBoxComponent } from '../../components/search-box/search-box.component';
import { StateComponent } from '../../components/state/state.component';
import { WorkspaceComponent } from '../../components/workspace/workspace.component';
import { AreaPipe } from '../../pipes/area.pipe';
import { LanguageService } from '../../services/language.service';
import { TerritoriesService } from '../../services/territories.service';

@Component({
  selector: 'hd-territories',
  imports: [
    AreaPipe,
    IonIcon,
    MoreComponent,
    ReadStateComponent,
    RouterLink,
    SearchBoxComponent,
    StateComponent,
    TranslatePipe,
    WorkspaceComponent,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './territories.page.html',
  styleUrl: '../../components/workspace/staff-list.css',
})
export class TerritoriesPage {
  protected readonly locale = inject(LanguageService).locale;

  protected readonly icons = { add, mapOutline };
  protected readonly text = signal('');
  protected readonly territories = inject(TerritoriesService).search(this.text);

  ionViewWillEnter(): void {
    if (this.territories.value()) void this.territories.reload();
  }
}
