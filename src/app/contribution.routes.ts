import type { Routes } from '@angular/router';
import { signedInGuard } from './guards/signed-in.guard';
import { unsavedGuard } from './guards/unsaved.guard';

/** Adding to the catalogue, correcting it, and the rules that go with it. */
export const contributionRoutes: Routes = [
  {
    path: 'add-place',
    title: 'addPlace.title',
    canActivate: [signedInGuard],
    loadComponent: () => import('./pages/add-place/add-place.page').then((m) => m.AddPlacePage),
  },
  {
    path: 'places/:id/edit/details',
    title: 'editPlace.title',
    canActivate: [signedInGuard],
    canDeactivate: [unsavedGuard],
    loadComponent: () => import('./pages/edit-place/edit-place.page').then((m) => m.EditPlacePage),
  },
  {
    path: 'places/:id/suggest',
    title: 'suggest.title',
    canActivate: [signedInGuard],
    loadComponent: () =>
      import('./pages/suggest-text/suggest-text.page').then((m) => m.SuggestTextPage),
  },
];
