import { bootstrapApplication } from '@angular/platform-browser';
import { AppComponent } from './app.component';
import { appConfig } from './app.config';
import { deviceLocale } from './services/language.service';
import { fetchStrings } from './services/translations';
import { formatCount } from './utils/format';

// What the first screen is about to ask for downloads while Angular starts. Whoever needs it
// asks again, and handles a failure then.
const opensOnMap = ['/', '/explore'].includes(location.pathname);
void Promise.allSettled([
  fetchStrings(deviceLocale()),
  opensOnMap && import('./components/map/leaflet-map'),
  location.pathname === '/collection' && import('./pages/collection/collection.page'),
]);

void bootstrapApplication(AppComponent, appConfig);

// The first number to be formatted loads the browser's locale data: 100 ms on a slow phone, better
// spent while waiting for the network or the storage than while drawing the first list.
if ('requestIdleCallback' in window) requestIdleCallback(() => formatCount(0, deviceLocale()));
