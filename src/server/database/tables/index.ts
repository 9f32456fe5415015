import type { AccountTables } from './accounts.tables';
import type { ActivityTables } from './activity.tables';
import type { PlaceTables } from './places.tables';
import type { ProgrammeTables } from './programme.tables';
import type { RequestTables } from './request.tables';

export interface Tables
  extends AccountTables, ActivityTables, PlaceTables, ProgrammeTables, RequestTables {}
