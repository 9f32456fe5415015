import { Directive, inject, input } from '@angular/core';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';
import { nextPaint } from '../../utils/next-paint';

/** Pops the page, or goes to the given address when there is nothing under it. */
@Directive({ selector: 'button[hdBack]', host: { '(click)': 'goBack()' } })
export class BackDirective {
  private readonly outlet = inject(IonRouterOutlet, { optional: true });
  private readonly navigation = inject(NavController);

  readonly hdBack = input.required<string>();

  protected async goBack(): Promise<void> {
    await nextPaint();
    if (this.outlet?.canGoBack()) await this.navigation.pop();
    else await this.navigation.navigateBack(this.hdBack(), { replaceUrl: true });
  }
}
