import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import { Router } from '@angular/router';
import { LocalNotifications } from '@capacitor/local-notifications';
import { TranslateService } from '@ngx-translate/core';
import type { PlaceEvent } from '../../models/event.model';
import { type NamedPlace, placeName } from '../../utils/place-name';
import { formatEventDates } from '../utils/format';
import { notificationId, reminderTime } from '../utils/reminders';
import { CollectionService } from './collection.service';
import { LanguageService } from './language.service';

interface Reminder {
  readonly eventId: string;
  readonly placeId: string;
  readonly startsAt: string;
}

/** Notifications the day before an event. Phones only: a web page cannot wake itself. */
@Injectable({ providedIn: 'root' })
export class ReminderService {
  private readonly locale = inject(LanguageService).locale;
  private readonly translate = inject(TranslateService);
  private readonly pending = signal<ReadonlyMap<string, Reminder>>(new Map());

  constructor() {
    const router = inject(Router);
    const collection = inject(CollectionService);
    void LocalNotifications.addListener('localNotificationActionPerformed', ({ notification }) => {
      void router.navigate(['/places', (notification.extra as Reminder).placeId]);
    });
    void this.readPending();
    effect(() => {
      if (this.pending().size === 0) return;
      for (const place of collection.items()) {
        for (const event of place.events) untracked(() => void this.follow(event, place));
      }
    });
  }

  isSet(eventId: string): boolean {
    return this.pending().has(eventId);
  }

  /** Asks for the permission if need be. False when it is refused. */
  async set(event: PlaceEvent, place: NamedPlace): Promise<boolean> {
    if ((await LocalNotifications.requestPermissions()).display !== 'granted') return false;
    await this.schedule(event, place);
    return true;
  }

  async cancel(eventId: string): Promise<void> {
    await LocalNotifications.cancel({ notifications: [{ id: notificationId(eventId) }] });
    this.pending.update((all) => new Map([...all].filter(([id]) => id !== eventId)));
  }

  /** Moves or drops the reminder of an event that was moved or cancelled. */
  async follow(event: PlaceEvent, place: NamedPlace): Promise<void> {
    const reminder = this.pending().get(event.id);
    if (!reminder || (!event.cancelled && reminder.startsAt === event.startsAt)) return;
    if (event.cancelled || reminderTime(event) < Date.now()) await this.cancel(event.id);
    else await this.schedule(event, place);
  }

  private async schedule(event: PlaceEvent, place: NamedPlace): Promise<void> {
    const extra: Reminder = { eventId: event.id, placeId: event.placeId, startsAt: event.startsAt };
    await LocalNotifications.schedule({
      notifications: [
        {
          id: notificationId(event.id),
          title: this.translate.instant('eventActions.tomorrow', { title: event.title }) as string,
          body: `${placeName(place, this.locale())} · ${formatEventDates(event, this.locale())}`,
          schedule: { at: new Date(reminderTime(event)), allowWhileIdle: true },
          // An exact alarm would send Android users to a settings screen.
          isExactNotification: false,
          extra,
        },
      ],
    });
    this.pending.update((all) => new Map(all).set(event.id, extra));
  }

  private async readPending(): Promise<void> {
    const { notifications } = await LocalNotifications.getPending();
    const reminders = notifications.map(({ extra }) => extra as Reminder);
    this.pending.set(new Map(reminders.map((reminder) => [reminder.eventId, reminder])));
  }
}
