import {
  booleanAttribute,
  Directive,
  effect,
  ElementRef,
  inject,
  input,
  untracked,
} from '@angular/core';
import { DEVICE_URL_PREFIX } from '../models/storage.model';
import { ApiService } from '../services/api.service';
import { ConnectivityService } from '../services/connectivity.service';
import { PictureService } from '../services/offline/picture.service';

/**
 * Sets an image's source: the device's copy when there is one, else the server's. A smaller copy
 * stands in until the right size has loaded. The image fires `error` when there is nothing to show.
 */
@Directive({ selector: 'img[hdPicture]' })
export class PictureDirective {
  private readonly image = inject<ElementRef<HTMLImageElement>>(ElementRef).nativeElement;
  private readonly api = inject(ApiService);
  private readonly pictures = inject(PictureService);
  private readonly connectivity = inject(ConnectivityService);

  /** An address as the API gives it. */
  readonly hdPicture = input.required<string>();
  /** The photo is not public, so it is fetched with the member's token. */
  readonly hdPrivate = input(false, { transform: booleanAttribute });

  constructor() {
    effect((onCleanup) => {
      const url = this.hdPicture();
      const isPrivate = this.hdPrivate();
      const done = new AbortController();
      onCleanup(() => {
        done.abort();
      });
      untracked(() => {
        // Until it has a source, an image shows its alternative text.
        if (!this.image.src) this.image.style.visibility = 'hidden';
        this.show(url, isPrivate, done.signal).catch(() => {
          if (done.signal.aborted) return;
          this.image.style.visibility = '';
          this.image.dispatchEvent(new Event('error'));
        });
      });
    });
  }

  private async show(url: string, isPrivate: boolean, signal: AbortSignal): Promise<void> {
    const stored = await this.pictures.stored(url).catch(() => undefined);
    signal.throwIfAborted();
    if (stored) this.showBlob(stored.blob, signal);
    if (stored?.exact || (stored && !this.connectivity.connected())) return;
    if (url.startsWith(DEVICE_URL_PREFIX)) throw new Error('The photo has left the device');

    if (stored || isPrivate) {
      try {
        this.showBlob(await this.api.download(url, { open: !isPrivate, signal }), signal);
      } catch (error) {
        if (!stored) throw error;
      }
    } else {
      this.setSource(url.startsWith('/') ? this.api.url(url) : url);
    }
  }

  private showBlob(blob: Blob, signal: AbortSignal): void {
    signal.throwIfAborted();
    const address = URL.createObjectURL(blob);
    signal.addEventListener('abort', () => {
      URL.revokeObjectURL(address);
    });
    this.setSource(address);
  }

  private setSource(address: string): void {
    this.image.src = address;
    this.image.style.visibility = '';
  }
}
