import { bootstrapApplication } from '@angular/platform-browser';
import { AppComponent } from './app.component';
import { appConfig } from './app.config';
import { deviceLocale } from './services/language.service';
import { fetchStrings } from './services/translations';

// What the first screen is about to ask for downloads while Angular starts. Whoever needs it
// asks again, and handles a failure then.
const opensOnMap = ['/', '/explore'].includes(location.pathname);
void Promise.allSettled([
  fetchStrings(deviceLocale()),
  opensOnMap && import('./components/map/leaflet-map'),
]);

void bootstrapApplication(AppComponent, appConfig);
