import type { EmployeeRow } from '../../database/entities/employees.entity';
import { type LookUp, serveUpload } from '../../shared/tables/serve-upload';
import { compareRoster } from './roster-preview';
import type { RosterUpload } from './roster-process';

serveUpload(async (upload: RosterUpload, employees: LookUp<null, EmployeeRow>) =>
  compareRoster(await employees(null), upload),
);
