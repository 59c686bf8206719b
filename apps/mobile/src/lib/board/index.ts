export { setDuty, useDrivers } from './drivers';
export { receiveVehicle, useBoard, useVehicle } from './hooks';
export { useVehicleDetail } from './use-vehicle-detail';
