import { inject, Injectable, Injector } from '@angular/core';
import { TranslateService } from '@ngx-translate/core';

type Params = Readonly<Record<string, unknown>>;

interface ToastAction {
  /** A translation key. */
  readonly label: string;
  readonly run: () => void;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

/** One short message at a time, at the top, where it covers neither the tabs nor the main action. */
@Injectable({ providedIn: 'root' })
export class ToastService {
  private readonly injector = inject(Injector);
  private readonly translate = inject(TranslateService);
  private current?: HTMLIonToastElement;

  show(key: string, params?: Params, action?: ToastAction): void {
    void this.present(this.text(key, params), action);
  }

  /** Says why something failed, from a problem's code. */
  problem(code: string | undefined, params?: Params): void {
    const key = `problems.${code ?? ''}`;
    this.show(code && this.translate.hasTranslationKey(key) ? key : 'common.failed', params);
  }

  private text(key: string, params?: Params): string {
    return this.translate.instant(key, params) as string;
  }

  private async present(message: string, action?: ToastAction): Promise<void> {
    const { ToastController } = await import('@ionic/angular/toast-controller');
    const toast = await this.injector.get(ToastController).create({
      message,
      duration: action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
      position: 'top',
      mode: 'md',
      swipeGesture: 'vertical',
      buttons: action ? [{ text: this.text(action.label), handler: action.run }] : [],
    });
    void this.current?.dismiss();
    this.current = toast;
    await toast.present();
  }
}
