import { isInBay } from '@keystand/shared';

const bayOf = (place) =>
  place && isInBay({ fetchStatus: null, bay: null, ...place }) ? `${place.location}/${place.bay}` : null;

/** What truly happened to each car, whatever any phone or the server believes. A car with no `bay` is out of one. */
export function createCarPark() {
  const cars = new Map();
  const carOf = ({ plate }) => cars.get(plate);

  return {
    admit: (vehicle, firstHourMinor) => cars.set(vehicle.plate, { bay: bayOf(vehicle), firstHourMinor }),

    /** Nobody drives a car that has gone, nor hands over at the desk one that is in a bay. */
    allows(action, seen) {
      const { bay, atDeskSince, isHandedOver } = carOf(seen);
      if (['take_cash', 'hand_over'].includes(action)) return !bay || seen.fetchStatus !== 'at_desk';
      if (action === 'early_return') return !bay;
      if (action === 'move') return bay !== null;
      if (action === 'park')
        return !bay && !isHandedOver && (!atDeskSince || seen.releaseCancelledAt > atDeskSince);
      if (action.endsWith('_sighting'))
        return (action === 'accept_sighting') === (bayOf(seen.sighting) === bay);
      return true;
    },

    record(action, seen, { user, at, shown, ...fields }) {
      const car = carOf(seen);
      // A desk that is told its cash is only a credit keeps the car.
      if (action === 'hand_over' || (action === 'take_cash' && shown.state === 'handed_over'))
        car.isHandedOver = true;
      if (action === 'park' || action === 'move') {
        const driverId = action === 'park' ? seen.driverId : (fields.driverId ?? user.id);
        Object.assign(car, { bay: bayOf(fields), driverId, atDeskSince: undefined });
      }
      if (action === 'start_fetch' || action === 'arrive') car.bay = null;
      if (action === 'arrive' || (action === 'early_return' && !seen.driverId)) car.atDeskSince = at;
    },

    /** Where the server's record of a car differs from the truth, and does not show the desk that it may. */
    disagreements(vehicle) {
      const { bay, driverId, isHandedOver, firstHourMinor } = carOf(vehicle);
      const namesDriver = (event) =>
        bayOf(event.detail) === bay && (event.driverId ?? event.byUserId) === driverId;
      const checks = {
        place: bayOf(vehicle) === bay || (vehicle.sighting && bayOf(vehicle.sighting) === bay),
        driver: !bay || !driverId || vehicle.events.some(namesDriver),
        handover: !isHandedOver || vehicle.state === 'handed_over',
        price: vehicle.tariff.firstHourMinor === firstHourMinor,
      };
      const timeline = vehicle.events.map(({ at, kind, detail }) => `${at} ${kind} ${Object.values(detail)}`);
      return Object.keys(checks)
        .filter((about) => !checks[about])
        .map((about) => ({ about, truth: carOf(vehicle), timeline }));
    },
  };
}
