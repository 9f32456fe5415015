import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslatePipe } from '@ngx-translate/core';
import { heartOutline } from 'ionicons/icons';

@Component({
  selector: 'hd-propose-campaign',
  imports: [IonIcon, RouterLink, TranslatePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'hd-section' },
  template: `
    <p class="hd-caption">{{ 'campaigns.proposeHint' | translate }}</p>
    <a class="hd-button plain small flush" [routerLink]="['/campaigns/new', placeId()]">
      <ion-icon [icon]="heart" aria-hidden="true" />
      {{ 'campaigns.propose' | translate }}
    </a>
  `,
})
export class ProposeCampaignComponent {
  readonly placeId = input.required<string>();

  protected readonly heart = heartOutline;
}
