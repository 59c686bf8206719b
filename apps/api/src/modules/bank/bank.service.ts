import { randomBytes } from 'node:crypto';
import { type BankConnection, bankEndpoints, endpointPath, type Proof, Refusal } from '@keystand/shared';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { BankConnectionEntity, type BankConnectionRow } from '../../database/entities/bank.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { requireOwnProof } from '../users/proof.service';

export const newConnection = (orgId: string): BankConnectionRow => ({
  orgId,
  secret: `whsec_${randomBytes(32).toString('base64')}`,
  lastNoticeAt: null,
  heardPayees: [],
});

const describe = (
  { settings }: Context,
  { orgId, secret, lastNoticeAt }: BankConnectionRow,
): BankConnection => ({
  secret,
  lastNoticeAt,
  url: settings.PUBLIC_URL + endpointPath(bankEndpoints.notify, { id: orgId }),
});

/** An organisation gets its secret when a manager first asks for it. */
export async function readConnection(context: Context, orgId: string) {
  const { manager } = context.db;
  await manager
    .createQueryBuilder()
    .insert()
    .into(BankConnectionEntity)
    .values(newConnection(orgId))
    .orIgnore()
    .execute();
  return describe(context, await manager.findOneByOrFail(BankConnectionEntity, { orgId }));
}

export async function rotateSecret(context: Context, user: Requester, proof: Proof) {
  await requireOwnProof(context, user, proof);
  return adminWrite(context, user, { subject: 'bankSecret', verb: 'update' }, async (manager) => {
    const connection = newConnection(user.orgId);
    await manager.upsert(BankConnectionEntity, connection, ['orgId']);
    return describe(context, connection);
  });
}

function openSigned(secret: string, body: Buffer | string, headers: Record<string, string>) {
  try {
    return new Webhook(secret).verify(body, headers);
  } catch (error) {
    throw new Refusal(error instanceof WebhookVerificationError ? 'bad_signature' : 'unreadable');
  }
}

/** The JSON in a request that was signed, within the last five minutes, with the organisation's secret. */
export async function verifyNotice(
  { db, clock }: Context,
  orgId: string,
  body: Buffer | string,
  headers: Record<string, string>,
) {
  const connection = await db.manager.findOneBy(BankConnectionEntity, { orgId });
  if (!connection) throw new Refusal('bad_signature');
  const { secret } = connection;
  const signed = openSigned(secret, body, headers);
  await db.manager.update(BankConnectionEntity, { orgId, secret }, { lastNoticeAt: clock.now() });
  return signed;
}
