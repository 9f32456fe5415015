import type { Routes } from '@angular/router';
import { TabsPage } from './pages/tabs/tabs.page';

/** Pages that keep the tab bar under them. A `title` is a translation key. */
const tabRoutes: Routes = [
  { path: '', pathMatch: 'full', redirectTo: 'explore' },

  // Explore

  // Collection

  // Identify

  // Campaigns

  // Profile
];

export const routes: Routes = [
  { path: '', component: TabsPage, children: tabRoutes },

  // Places

  // Contributions

  // Campaign pages

  // Account

  // Offline

  // Staff

  // About

  {
    path: '**',
    title: 'notFound.title',
    loadComponent: () => import('./pages/not-found/not-found.page').then((m) => m.NotFoundPage),
  },
];
