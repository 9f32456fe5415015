import { InjectionToken } from '@angular/core';

/** The API's origin. A phone build names it in a meta tag; on the web it is the page's own. */
export const SERVER_ADDRESS = new InjectionToken<string>('server address', {
  factory: () => {
    const setting = document.querySelector<HTMLMetaElement>('meta[name="heritage-server"]');
    return setting?.content ? setting.content.replace(/\/+$/, '') : location.origin;
  },
});
