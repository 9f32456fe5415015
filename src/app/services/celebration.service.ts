import {
  ApplicationRef,
  createComponent,
  DOCUMENT,
  effect,
  inject,
  Injectable,
  inputBinding,
  outputBinding,
} from '@angular/core';
import type { MemberStatus } from '../../models/points.model';
import type { Me } from '../../models/user.model';
import { hasReached } from '../../utils/status';
import { SessionService } from './session.service';

const SHOWN_MS = 9000;

/** Marks a rise in status, whichever screen is open and whoever's action caused it. */
@Injectable({ providedIn: 'root' })
export class CelebrationService {
  private readonly app = inject(ApplicationRef);
  private readonly document = inject(DOCUMENT);

  constructor() {
    const { me } = inject(SessionService);
    let before: Me | null = null;
    effect(() => {
      const now = me();
      if (now && now.id === before?.id && !hasReached(before.status, now.status))
        void this.celebrate(now.status);
      before = now;
    });
  }

  private async celebrate(status: MemberStatus): Promise<void> {
    const { CelebrationComponent } =
      await import('../components/celebration/celebration.component');
    const close = (): void => {
      clearTimeout(timer);
      card.destroy();
    };
    const card = createComponent(CelebrationComponent, {
      environmentInjector: this.app.injector,
      bindings: [inputBinding('status', () => status), outputBinding('closed', close)],
    });
    const timer = setTimeout(close, SHOWN_MS);
    this.app.attachView(card.hostView);
    this.document.body.append(card.location.nativeElement as HTMLElement);
  }
}
