export { setDuty, useDriverName, useDrivers, useOwnDuty } from './drivers';
export { currentBoard, receiveVehicle, useBoard, useIsOnBoard, useVehicle } from './hooks';
export { reloadOpenDetails, useVehicleDetail } from './use-vehicle-detail';
