import { ActivityEntity } from './activity.entity';
import { SessionEntity, SignInCodeEntity } from './auth.entity';
import { BankConnectionEntity } from './bank.entity';
import { BankStatementEntity } from './bank-statements.entity';
import { BillLineEntity } from './bill-lines.entity';
import { BookingEntity } from './bookings.entity';
import { CashUpEntity } from './cash-ups.entity';
import { CommandEntity } from './commands.entity';
import { EmployeeEntity } from './employees.entity';
import { ErasureEntity } from './erasures.entity';
import { FlagEntity } from './flags.entity';
import { KeyCheckEntity } from './key-checks.entity';
import { OrganisationEntity } from './organisations.entity';
import { PassEntity } from './passes.entity';
import { PastSetupEntity } from './past-setups.entity';
import { PaymentCodeEntity } from './payment-codes.entity';
import { PaymentEntity } from './payments.entity';
import { PhotoEntity } from './photos.entity';
import { PrivateLinkEntity } from './private-links.entity';
import { ReplacedTicketEntity } from './replaced-tickets.entity';
import { ServiceEntity } from './services.entity';
import { ShownJobEntity } from './shown-jobs.entity';
import { SiteEntity } from './sites.entity';
import { StateEventEntity } from './state-events.entity';
import { StatementEntity } from './statements.entity';
import { TariffEntity } from './tariffs.entity';
import { TaxDocumentEntity, TaxSeriesEntity } from './tax-documents.entity';
import { TenantEntity } from './tenants.entity';
import { UserEntity } from './users.entity';
import { VehicleEntity } from './vehicles.entity';

export const entities = [
  ActivityEntity,
  BankConnectionEntity,
  BankStatementEntity,
  BillLineEntity,
  BookingEntity,
  CashUpEntity,
  CommandEntity,
  EmployeeEntity,
  ErasureEntity,
  FlagEntity,
  KeyCheckEntity,
  OrganisationEntity,
  PassEntity,
  PastSetupEntity,
  PaymentCodeEntity,
  PaymentEntity,
  PhotoEntity,
  PrivateLinkEntity,
  ReplacedTicketEntity,
  ServiceEntity,
  SessionEntity,
  SignInCodeEntity,
  ShownJobEntity,
  SiteEntity,
  StateEventEntity,
  StatementEntity,
  TariffEntity,
  TaxDocumentEntity,
  TaxSeriesEntity,
  TenantEntity,
  UserEntity,
  VehicleEntity,
];
