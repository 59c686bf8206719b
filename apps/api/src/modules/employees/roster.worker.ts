import { Refusal, translator } from '@keystand/shared';
import type { EmployeeRow } from '../../database/entities/employees.entity';
import { compareRoster } from './roster-preview';
import type { RosterAnswer, RosterUpload } from './roster-process';

// Runs as a process of its own: see roster-process.ts.

const employees: EmployeeRow[] = [];

async function answer({ bytes, chosen, language }: RosterUpload): Promise<RosterAnswer> {
  try {
    return { json: JSON.stringify(await compareRoster(employees, bytes, chosen, translator(language))) };
  } catch (error) {
    if (error instanceof Refusal) return { cause: String(error.errors?.file) };
    throw error;
  }
}

process.on('message', async (message: EmployeeRow[] | RosterUpload) => {
  if (Array.isArray(message)) return employees.push(...message);
  // With nothing listening, the process ends once it has no more to do, even where a broken file gave no answer.
  process.removeAllListeners('message');
  process.send?.(await answer(message));
});
