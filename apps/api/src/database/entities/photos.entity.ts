import type { Photo } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { moment, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('photos');

export interface PhotoRow extends Omit<Photo, 'url'> {
  vehicleId: string;
  /** Made by the server for each upload, so that no request can replace a stored file. */
  fileId: string;
  vehicle?: VehicleRow;
  photographer?: UserRow;
}

/** Where the photo store keeps a photo and its thumbnail. */
export function photoKeys(fileId: string) {
  const stem = `${fileId.slice(0, 2)}/${fileId}`;
  return { full: `${stem}.jpg`, thumb: `${stem}-thumb.jpg` };
}

export const PhotoEntity = new EntitySchema<PhotoRow>({
  name: 'Photo',
  tableName: 'photos',
  columns: {
    id: { ...uuid, primary: true },
    vehicleId: uuid,
    fileId: uuid,
    stage: text,
    takenBy: uuid,
    takenAt: moment,
  },
  relations: {
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    photographer: belongsTo('User', 'takenBy'),
  },
  indices: [{ name: 'photos_vehicle', columns: ['vehicleId'] }],
});
