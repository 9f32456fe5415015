import { InjectionToken } from '@angular/core';
import { serverOrigin } from '../utils/api-url';

export const SERVER_ADDRESS = new InjectionToken<string>('server address', {
  factory: serverOrigin,
});
