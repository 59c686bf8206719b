import { parseArgs } from 'node:util';
import { email, organisationInput, parseInput, personName, Refusal, translator } from '@keystand/shared';
import { z } from 'zod';
import { blameSetting, loadEnvironment, readDatabaseUrl } from '../src/config/settings';
import { openDatabase } from '../src/database/data-source';
import { UserEntity } from '../src/database/entities/users.entity';
import { createOrganisation } from '../src/modules/organisations/organisations.service';
import { systemClock } from '../src/shared/ports/clock';

const USAGE =
  'Usage: npm run create-organisation -- --name NAME --currency CODE --manager-name NAME --manager-email ADDRESS [--language en|es] [--tax-id ID]';

const t = translator('en');
const { shape } = organisationInput;
const argumentsSchema = z.object({
  name: shape.name,
  currency: shape.currency,
  'manager-name': personName,
  'manager-email': email,
  language: shape.language.default('en'),
  'tax-id': shape.taxId,
});

function readArguments() {
  const names = Object.keys(argumentsSchema.shape);
  try {
    const { values } = parseArgs({
      options: Object.fromEntries(names.map((name) => [name, { type: 'string' }])),
    });
    return parseInput(argumentsSchema, values, t);
  } catch (cause) {
    const faults =
      cause instanceof Refusal
        ? Object.entries(cause.errors ?? {}).map(([name, fault]) => `--${name}: ${fault}`)
        : [(cause as Error).message];
    throw new Error([...faults, USAGE].join('\n'), { cause });
  }
}

async function main() {
  const { 'manager-name': name, 'manager-email': email, 'tax-id': taxId, ...details } = readArguments();
  const db = await openDatabase(readDatabaseUrl(loadEnvironment())).catch(blameSetting('DATABASE_URL'));
  try {
    if (await db.manager.existsBy(UserEntity, { email, organisation: { name: details.name } }))
      throw new Error(`--manager-email: ${t('errors.email_in_use')} at ${details.name}`);
    await createOrganisation({ db, clock: systemClock }, { ...details, taxId }, { name, email });
    console.log(`Created ${details.name}. ${name} can now sign in as ${email}.`);
  } finally {
    await db.destroy();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
