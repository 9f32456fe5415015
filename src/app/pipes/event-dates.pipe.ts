import { Pipe, type PipeTransform } from '@angular/core';
import type { Locale } from '../../models/locale.model';
import { type EventTimes, formatEventDates } from '../utils/format';

@Pipe({ name: 'eventDates' })
export class EventDatesPipe implements PipeTransform {
  transform(event: EventTimes, locale: Locale): string {
    return formatEventDates(event, locale);
  }
}
