import { type Actor, canSee, type StreamEvents, vehicleFor } from '@keystand/shared';
import type { Change } from '../../shared/change-feed';

export const frame = <Name extends keyof StreamEvents>(name: Name, data: StreamEvents[Name]) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

type VehicleChange = Extract<Change, { kind: 'vehicle' }>;

// One change goes to every phone at a site, so it is written out once for each role.
const framesByRole = new WeakMap<VehicleChange, Partial<Record<Actor['role'], string>>>();

function vehicleFrame(viewer: Actor, change: VehicleChange) {
  const { vehicle, before } = change;
  if (!canSee(viewer, vehicle)) {
    return before && canSee(viewer, before)
      ? frame('vehicle_gone', { id: vehicle.id, version: vehicle.version })
      : undefined;
  }
  const frames = framesByRole.get(change) ?? {};
  framesByRole.set(change, frames);
  return (frames[viewer.role] ??= frame('vehicle', vehicleFor(viewer, vehicle)));
}

/** What this user's stream says about a change, if anything. */
export function frameFor(viewer: Actor & { sessionId?: string }, change: Change) {
  switch (change.kind) {
    case 'vehicle':
      return vehicleFrame(viewer, change);
    case 'driver':
      return viewer.role !== 'driver' || viewer.id === change.driver.id
        ? frame('driver', change.driver)
        : undefined;
    case 'changed':
      return frame('changed', { topic: change.topic });
    case 'access':
      return change.userId === viewer.id ? frame('changed', { topic: 'profile' }) : undefined;
    case 'signed_out':
      return change.sessionId === viewer.sessionId ? frame('changed', { topic: 'profile' }) : undefined;
  }
}
