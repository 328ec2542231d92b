import { mileageRoutes as routes } from '@haler/contract/mileage';
import { handle, type Area } from '../../platform';
import { seedTrips } from './demo';
import { suggestDistance } from './distance';
import { exportLog } from './export-log';
import { getMonth, getTrip } from './read-trips';
import { removeTrip, saveTrip } from './save-trip';
import { listVehicles, removeVehicle, saveVehicle } from './vehicles';

const places = () => import('./places');

export const mileageArea: Area = {
  handlers: [
    handle(routes.vehicles, async ({ scope }) => ({ items: await listVehicles(scope) })),
    handle(routes.saveVehicle, ({ scope, params, body }) =>
      saveVehicle(scope, params.vehicleId, body),
    ),
    handle(routes.removeVehicle, ({ scope, params }) => removeVehicle(scope, params.vehicleId)),
    handle(routes.month, ({ scope, query }) => getMonth(scope, query.month)),
    handle(routes.trip, ({ scope, params }) => getTrip(scope, params.tripId)),
    handle(routes.saveTrip, ({ scope, params, body }) => saveTrip(scope, params.tripId, body)),
    handle(routes.removeTrip, ({ scope, params }) => removeTrip(scope, params.tripId)),
    handle(routes.export, ({ scope, query }) => exportLog(scope, query.month, query.format)),
    handle(routes.places, async ({ query }) => ({
      items: (await places()).searchPlaces(query.search),
    })),
    handle(routes.nearestPlace, async ({ body }) => ({
      name: (await places()).nearestPlace(body),
    })),
    handle(routes.distance, ({ scope, query }) => suggestDistance(scope, query.from, query.to)),
  ],
  demo: { order: 61, seed: seedTrips },
};
