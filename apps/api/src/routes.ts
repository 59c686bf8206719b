import { activityRoutes } from './modules/activity/activity.routes';
import { approvalsRoutes } from './modules/approvals/approvals.routes';
import { authRoutes } from './modules/auth/auth.routes';
import { bankRoutes } from './modules/bank/bank.routes';
import { cashUpsRoutes } from './modules/cash-ups/cash-ups.routes';
import { checkInRoutes } from './modules/check-in/check-in.routes';
import { checkOutRoutes } from './modules/check-out/check-out.routes';
import { driversRoutes } from './modules/drivers/drivers.routes';
import { employeesRoutes } from './modules/employees/employees.routes';
import { erasuresRoutes } from './modules/erasures/erasures.routes';
import { guestRoutes } from './modules/guest/guest.routes';
import { healthRoutes } from './modules/health/health.routes';
import { historyRoutes } from './modules/history/history.routes';
import { keyChecksRoutes } from './modules/key-checks/key-checks.routes';
import { lobbyRoutes } from './modules/lobby/lobby.routes';
import { organisationsRoutes } from './modules/organisations/organisations.routes';
import { passesRoutes } from './modules/passes/passes.routes';
import { paymentsRoutes } from './modules/payments/payments.routes';
import { photosRoutes } from './modules/photos/photos.routes';
import { platesRoutes } from './modules/plates/plates.routes';
import { privateLinksRoutes } from './modules/private-links/private-links.routes';
import { receptionRoutes } from './modules/reception/reception.routes';
import { reportsRoutes } from './modules/reports/reports.routes';
import { reviewRoutes } from './modules/review/review.routes';
import { servicesRoutes } from './modules/services/services.routes';
import { sitesRoutes } from './modules/sites/sites.routes';
import { statementsRoutes } from './modules/statements/statements.routes';
import { streamRoutes } from './modules/stream/stream.routes';
import { tariffsRoutes } from './modules/tariffs/tariffs.routes';
import { taxRoutes } from './modules/tax/tax.routes';
import { tenantsRoutes } from './modules/tenants/tenants.routes';
import { usersRoutes } from './modules/users/users.routes';
import { vehiclesRoutes } from './modules/vehicles/vehicles.routes';
import { waitsRoutes } from './modules/waits/waits.routes';

/** Every route that the server answers. */
export const routes = [
  ...vehiclesRoutes,
  ...photosRoutes,
  ...paymentsRoutes,
  ...streamRoutes,
  ...activityRoutes,
  ...approvalsRoutes,
  ...authRoutes,
  ...bankRoutes,
  ...cashUpsRoutes,
  ...checkInRoutes,
  ...checkOutRoutes,
  ...driversRoutes,
  ...employeesRoutes,
  ...erasuresRoutes,
  ...guestRoutes,
  ...healthRoutes,
  ...historyRoutes,
  ...keyChecksRoutes,
  ...lobbyRoutes,
  ...organisationsRoutes,
  ...passesRoutes,
  ...privateLinksRoutes,
  ...receptionRoutes,
  ...platesRoutes,
  ...reportsRoutes,
  ...reviewRoutes,
  ...servicesRoutes,
  ...sitesRoutes,
  ...statementsRoutes,
  ...tariffsRoutes,
  ...taxRoutes,
  ...tenantsRoutes,
  ...usersRoutes,
  ...waitsRoutes,
];
