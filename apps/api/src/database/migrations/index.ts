import { Accounts } from './1799280000000-accounts';
import { Employees } from './1799280001000-employees';
import { Stays } from './1799280002000-stays';
import { Payments } from './1799280003000-payments';
import { Books } from './1799280004000-books';
import { HistorySearch } from './1799280005000-history-search';
import { ZoneNames } from './1799280006000-zone-names';
import { SlimCommands } from './1799280007000-slim-commands';
import { Ledger } from './1799280008000-ledger';
import { LedgerSums } from './1799280009000-ledger-sums';
import { Devices } from './1799280010000-devices';
import { Leftovers } from './1799280012000-leftovers';
import { Whereabouts } from './1799280014000-whereabouts';
import { TariffBoards } from './1799280015000-tariff-boards';
import { Activity } from './1799280014500-activity';
import { TaxDocuments } from './1799280016000-tax-documents';
import { BankStatements } from './1799280017000-bank-statements';
import { Tenants } from './1799280018000-tenants';
import { EmployeeCodes } from './1799280019000-employee-codes';
import { Passes } from './1799280020000-passes';
import { Statements } from './1799280021000-statements';
import { Guests } from './1799280023000-guests';
import { Floor } from './1799280024000-floor';
import { LeakChecks } from './1799280026000-leak-checks';
import { Keys } from './1799280027000-keys';
import { SearchKeys } from './1799280028000-search-keys';

export const migrations = [
  Accounts,
  Employees,
  Stays,
  Payments,
  Books,
  HistorySearch,
  ZoneNames,
  SlimCommands,
  Ledger,
  LedgerSums,
  Devices,
  Leftovers,
  Whereabouts,
  TariffBoards,
  Activity,
  TaxDocuments,
  BankStatements,
  Tenants,
  EmployeeCodes,
  Passes,
  Statements,
  Guests,
  Floor,
  LeakChecks,
  Keys,
  SearchKeys,
];
