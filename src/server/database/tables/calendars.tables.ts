import type { Instant } from './columns';

export interface CalendarTables {
  calendarFeeds: { userId: string; token: string; createdAt: Instant };
}
