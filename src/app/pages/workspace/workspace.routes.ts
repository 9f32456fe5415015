import type { Routes } from '@angular/router';
import { staffGuard } from '../../guards/role.guard';
import { staffStringsGuard } from '../../guards/staff-strings.guard';
import { WORKSPACE_ENTRIES } from '../../models/workspace.model';

const pages: Routes = [
  // One page an entry of WORKSPACE_ENTRIES.
  {
    path: 'event-feeds',
    title: 'feeds.title',
    loadComponent: async () => (await import('../event-feeds/event-feeds.page')).EventFeedsPage,
  },
];

export default [
  { path: '', pathMatch: 'full', redirectTo: WORKSPACE_ENTRIES[0]?.path },
  { path: '', canActivateChild: [staffGuard, staffStringsGuard], children: pages },
] satisfies Routes;
