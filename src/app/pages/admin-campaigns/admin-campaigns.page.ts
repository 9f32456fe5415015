import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import type { Place } from '../../../models/place.model';
import { CampaignListComponent } from '../../components/campaign-list/campaign-list.component';
import { PlaceChooserComponent } from '../../components/place-chooser/place-chooser.component';
import { WorkspaceComponent } from '../../components/workspace/workspace.component';
import { SheetService } from '../../services/sheet.service';

@Component({
  selector: 'hd-admin-campaigns',
  imports: [CampaignListComponent, TranslatePipe, WorkspaceComponent],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <hd-workspace [heading]="'campaigns.title' | translate">
      <button hdActions type="button" class="hd-button primary small" (click)="start()">
        {{ 'campaigns.admin.new' | translate }}
      </button>
      <hd-campaign-list opensOn="draft" />
    </hd-workspace>
  `,
})
export class AdminCampaignsPage {
  private readonly router = inject(Router);
  private readonly sheets = inject(SheetService);

  protected async start(): Promise<void> {
    const inputs = { heading: 'campaigns.admin.choosePlace' };
    const place = await this.sheets.open<Place>(PlaceChooserComponent, inputs, { size: 'tall' });
    if (place) await this.router.navigate(['/campaigns/new', place.id]);
  }
}
