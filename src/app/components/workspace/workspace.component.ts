import { NgTemplateOutlet } from '@angular/common';
import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import { chevronExpandOutline, mapOutline } from 'ionicons/icons';
import type { Territory } from '../../../models/territory.model';
import { ADMIN_ENTRIES, WORKSPACE_ENTRIES } from '../../models/workspace.model';
import { SessionService } from '../../services/session.service';
import { SheetService } from '../../services/sheet.service';
import { WorkspaceService } from '../../services/workspace.service';
import { PageComponent } from '../page/page.component';
import { ReadStateComponent } from '../read-state/read-state.component';
import { StateComponent } from '../state/state.component';
import { TerritoryPickerComponent } from '../territory-picker/territory-picker.component';

/** The frame of a staff page: a rail of sections at a desk, a row of them on a phone. */
@Component({
  selector: 'hd-workspace',
  imports: [
    IonIcon,
    NgTemplateOutlet,
    PageComponent,
    ReadStateComponent,
    RouterLink,
    StateComponent,
    TranslatePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './workspace.component.html',
  styleUrl: './workspace.component.css',
})
export class WorkspaceComponent {
  private readonly navigation = inject(NavController);
  private readonly sheets = inject(SheetService);
  private readonly me = inject(SessionService).me;
  protected readonly workspace = inject(WorkspaceService);

  readonly heading = input.required<string>();
  /** The page is about one territory: it offers the choice, and waits until there is one. */
  readonly scoped = input(false);

  /** Read once: Ionic keeps this page alive under the next, whose address is not its own. */
  private readonly address = inject(Router).url;
  protected readonly icons = { choose: chevronExpandOutline, territory: mapOutline };
  protected readonly isAdmin = computed(() => this.me()?.role === 'admin');
  protected readonly groups = computed(() => [
    { label: 'workspace.title', entries: WORKSPACE_ENTRIES },
    ...(this.isAdmin() ? [{ label: 'admin.title', entries: ADMIN_ENTRIES }] : []),
  ]);
  protected readonly hasChoice = computed(
    () => (this.workspace.territories.value()?.items.length ?? 0) > 1,
  );

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => {
      const current = host.querySelector<HTMLElement>('.sections [aria-current]');
      const row = current?.closest('.sections');
      // The page has no size until Ionic shows it.
      const shown = new ResizeObserver(() => {
        if (!row?.clientWidth || !current) return;
        row.scrollLeft = current.offsetLeft - (row.clientWidth - current.offsetWidth) / 2;
        shown.disconnect();
      });
      if (row) shown.observe(row);
    });
  }

  protected isCurrent(path: string): boolean {
    return this.address.startsWith(path);
  }

  /** Sections replace each other, like tabs, so Back leaves the workspace. */
  protected open(event: MouseEvent, path: string): void {
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    void this.navigation.navigateForward(path, { replaceUrl: true, animated: false });
  }

  protected async chooseTerritory(): Promise<void> {
    const territory = await this.sheets.open<Territory>(TerritoryPickerComponent);
    if (territory) this.workspace.choose(territory);
  }
}
