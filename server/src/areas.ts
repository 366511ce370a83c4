import {accountRoutes} from './accounts/routes';
import {changeRoutes} from './changes/routes';

/** Each area's routes. */
export const AREAS = [accountRoutes, changeRoutes];
