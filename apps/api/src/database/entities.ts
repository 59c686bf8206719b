import { authEntities } from '../modules/auth/auth.entity';
import { bankEntities } from '../modules/bank/bank.entity';
import { cashUpEntities } from '../modules/cash-ups/cash-ups.entity';
import { EmployeeEntity } from '../modules/employees/employees.entity';
import { OrganisationEntity } from '../modules/organisations/organisations.entity';
import { PaymentEntity } from '../modules/payments/payments.entity';
import { PhotoEntity } from '../modules/photos/photos.entity';
import { FlagEntity } from '../modules/review/review.entity';
import { ServiceEntity } from '../modules/services/services.entity';
import { SiteEntity } from '../modules/sites/sites.entity';
import { TariffEntity } from '../modules/tariffs/tariffs.entity';
import { UserEntity } from '../modules/users/users.entity';
import { CommandEntity, StateEventEntity, VehicleEntity } from '../modules/vehicles/vehicles.entity';

export const entities = [
  ...authEntities,
  ...bankEntities,
  ...cashUpEntities,
  CommandEntity,
  EmployeeEntity,
  FlagEntity,
  OrganisationEntity,
  PaymentEntity,
  PhotoEntity,
  ServiceEntity,
  SiteEntity,
  StateEventEntity,
  TariffEntity,
  UserEntity,
  VehicleEntity,
];
