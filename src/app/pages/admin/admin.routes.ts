import type { Routes } from '@angular/router';
import { adminGuard } from '../../guards/role.guard';
import { staffStringsGuard } from '../../guards/staff-strings.guard';

const pages: Routes = [
  // One page an entry of ADMIN_ENTRIES.
  {
    path: 'campaigns',
    title: 'campaigns.title',
    loadComponent: () =>
      import('./campaigns/admin-campaigns.page').then((m) => m.AdminCampaignsPage),
  },
];

export default [
  { path: '', pathMatch: 'full', redirectTo: 'users' },
  { path: '', canActivateChild: [adminGuard, staffStringsGuard], children: pages },
] satisfies Routes;
