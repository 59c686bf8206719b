import { hasAccess, headerNames, id, type Language, parseInput, Refusal, translator } from '@keystand/shared';
import type { Request } from 'express';
import { z } from 'zod';
import { UserEntity } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';

/** Where a command came from. */
export interface Origin {
  /** Whose rights it runs with. */
  sender: Requester;
  /** Whose name it goes under: the sender, or the colleague whose queue they are sending. */
  authorId: string;
  key: string | undefined;
  target: string;
}

const commandHeaders = z.object({
  [headerNames.commandId]: z.string().min(1).max(200).optional(),
  [headerNames.author]: id.optional(),
});

/** With no `Idempotency-Key`, the id of the record that the command makes serves as one. */
export async function originOf(
  { req, user, language }: { req: Request; user: Requester; language: Language },
  { db }: Context,
  recordId?: string,
): Promise<Origin> {
  const { commandId, author } = headerNames;
  const sent = { [commandId]: req.get(commandId), [author]: req.get(author) };
  const { [commandId]: key = recordId, [author]: authorId = user.id } = parseInput(
    commandHeaders,
    sent,
    translator(language),
  );
  if (authorId !== user.id) {
    if (!hasAccess(user.role, 'desk')) throw new Refusal('forbidden');
    const isColleague = await db.manager.existsBy(UserEntity, { id: authorId, orgId: user.orgId });
    if (!isColleague) throw new Refusal('not_found');
  }
  return { sender: user, authorId, key, target: `${req.method} ${req.path}` };
}
