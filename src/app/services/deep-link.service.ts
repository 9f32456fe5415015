import { Injectable, inject } from '@angular/core';
import { Router } from '@angular/router';
import { App } from '@capacitor/app';
import { filter, firstValueFrom } from 'rxjs';
import { WEB_CALLBACK_PATH } from '../../models/sign-in.model';
import { routeOfLink } from '../utils/app-links';
import { SERVER_ADDRESS } from './server-address';
import { SheetService } from './sheet.service';
import { SignInService } from './sign-in.service';

/** Place links and the sign-in callback, on a phone, whether or not the app was running. */
@Injectable({ providedIn: 'root' })
export class DeepLinkService {
  private readonly router = inject(Router);
  private readonly server = inject(SERVER_ADDRESS);
  private readonly sheets = inject(SheetService);
  private readonly signIn = inject(SignInService);

  /** A launch link can come as an event, from `getLaunchUrl`, or both. It opens once. */
  async listen(): Promise<void> {
    const heard = new Set<string>();
    let launchLink: string | undefined;
    await App.addListener('appUrlOpen', ({ url }) => {
      const isEcho = url === launchLink && !heard.has(url) && url.includes(`${WEB_CALLBACK_PATH}?`);
      heard.add(url);
      if (!isEcho) void this.open(url);
    });
    const launch = await App.getLaunchUrl();
    if (!launch?.url || heard.has(launch.url)) return;
    launchLink = launch.url;
    await this.open(launch.url);
  }

  private async open(link: string): Promise<void> {
    const route = routeOfLink(link, this.server);
    if (!route) return;
    // A sign-in that this launch began hears its own callback.
    if (route.startsWith(WEB_CALLBACK_PATH) && this.signIn.isAsking) return;
    if (!this.router.navigated) {
      await firstValueFrom(this.router.events.pipe(filter(() => this.router.navigated)));
    }
    await this.sheets.close();
    await this.router.navigateByUrl(route);
  }
}
