import {
  badgeHash,
  type DirectoryEntry,
  driverEndpoints,
  driverSchema,
  employeeEndpoints,
  isActiveJob,
  jobEndpoints,
  Refusal,
  siteEndpoints,
  type User,
  vehicleFor,
} from '@keystand/shared';
import { found, type Memory, worksAt } from './memory';
import type { Serve } from './serve';

const mayManage = (user: User, driver: User) => user.role !== 'driver' || user.id === driver.id;

/** Sites, drivers and employees. */
export function servePeople(serve: Serve, memory: Memory) {
  const { sites, users, employees, siteFor, changes } = memory;
  const drivers = users.filter(({ role }) => role === 'driver');

  serve(siteEndpoints.list, ({ user }) =>
    sites
      .filter(({ id }) => worksAt(user, id))
      .map((site) => ({ ...site, tenants: user.role === 'driver' ? undefined : [] })),
  );

  serve(driverEndpoints.list, ({ user, query }) => {
    const site = siteFor(user, query.siteId);
    const listed = drivers.filter((driver) => worksAt(driver, site.id) && mayManage(user, driver));
    return driverSchema.array().parse(listed);
  });

  serve(driverEndpoints.update, ({ user, params, body }) => {
    const driver = found(drivers.find(({ id }) => id === params.id));
    if (!mayManage(user, driver)) throw new Refusal('forbidden');
    changes.emit('driver', Object.assign(driver, body));
    return driverSchema.parse(driver);
  });

  serve(jobEndpoints.ofDriver, ({ user, params }) => {
    const driver = found(drivers.find(({ id }) => id === params.id));
    if (!mayManage(user, driver)) throw new Refusal('forbidden');
    const vehicles = [...memory.vehicles.values()].filter(({ siteId }) => worksAt(driver, siteId));
    const jobs = vehicles.filter((vehicle) => vehicle.driverId === driver.id && isActiveJob(vehicle));
    return {
      sites: driver.siteIds.map((siteId) => ({
        siteId,
        jobs: jobs.filter((job) => job.siteId === siteId).length,
      })),
      leftByOthers: vehicles
        .filter((vehicle) => vehicle.driverId !== driver.id && memory.isLeftByFetcher(vehicle))
        .map((vehicle) => vehicleFor(user, { ...vehicle, driverId: null })),
    };
  });

  serve(employeeEndpoints.byBadge, ({ query }) => {
    const employee = employees.find(({ qrPayload }) => qrPayload === query.payload);
    if (!employee) throw new Refusal('employee_not_found');
    return employee;
  });

  serve(employeeEndpoints.directory, () => ({
    revision: employees.length,
    whole: true,
    unverifiedIds: employees.filter(({ verified }) => !verified).map(({ id }) => id),
    removedIds: [],
    entries: employees.map(({ id, employeeCode, name, company, orgId, qrPayload }): DirectoryEntry => [
      id,
      employeeCode,
      name,
      company,
      badgeHash(orgId, qrPayload),
    ]),
  }));
}
