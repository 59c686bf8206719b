import { idFrom } from '@keystand/shared';
import { applyPending } from '../board/overlay';
import {
  givesJob,
  handsOver,
  isClaim,
  isPhotos,
  isUnversioned,
  NO_PREVIEW,
  type QueuedCommand,
  type QueueEntry,
  tellsWhereabouts,
} from './entry';
import { isNeedless, whereaboutsAfter } from './needless';
import { replan, type ReplanContext } from './replan';

// A wish may be refused, but what has happened in the car park is sent again in a form that no race can lose.

/** With no car on the server there is nothing to report on, and a refused report has no plainer form. */
export const canSalvage = (refused: QueueEntry) =>
  tellsWhereabouts(refused) || !(isClaim(refused) || isPhotos(refused) || isUnversioned(refused));

/** Its ids follow from the original's, so an app that is killed meanwhile sends it only once. */
const restated = (entry: QueueEntry, step: QueuedCommand): QueueEntry => ({
  ...entry,
  key: `${entry.key}.${step.action}`,
  commandId: `${entry.commandId}.${step.action}`,
  step,
  preview: NO_PREVIEW,
});

const NAME_THE_DRIVER = ['park', 'move', 'request_release', 'assign_fetcher'];

function asSighting(entry: QueueEntry, chain: QueueEntry[]) {
  const { step, occurredAt: at } = entry;
  const story = 'location' in step ? [entry] : chain.slice(0, chain.indexOf(entry));
  const driven = story
    .flatMap(({ preview }) => preview.events)
    .findLast(({ kind }) => NAME_THE_DRIVER.includes(kind));
  const sighting = { ...whereaboutsAfter(step), driverId: driven?.driverId ?? null, at };
  return restated(entry, { action: 'report_sighting', sighting });
}

/** A free handover is a payment of nothing, taken offline. */
function asFact(entry: QueueEntry) {
  const { step, commandId } = entry;
  if (step.action !== 'hand_over') return entry;
  const nothing = { quotedMinor: 0, receivedMinor: 0, offline: true, handedOver: true };
  return restated(entry, { ...step, ...nothing, action: 'take_cash', id: idFrom(commandId) });
}

const linked = (entries: QueueEntry[]) =>
  entries.map((entry, index) => ({ ...entry, after: entries[index - 1]?.key ?? null, refusal: undefined }));

function whatHappened(chain: QueueEntry[], { confirmed }: ReplanContext) {
  const moves = chain.filter(tellsWhereabouts);
  const sightings = (inBay: boolean) =>
    moves.filter(({ step }) => 'location' in step === inBay).map((move) => asSighting(move, chain));
  const others = chain.filter(
    (entry) =>
      (isUnversioned(entry) || handsOver(entry)) &&
      !moves.includes(entry) &&
      !(confirmed && isNeedless(entry.step, confirmed)),
  );
  // Once the money has released the car, its arrival is a legal step again.
  const arrival = moves.slice(-1).filter(({ step }) => step.action === 'arrive' && chain.some(handsOver));
  return [...sightings(true), ...others.map(asFact), ...sightings(false), ...arrival].flatMap((fact) =>
    linked([fact]),
  );
}

const CHOOSE_THE_FETCHER = ['request_release', 'assign_fetcher', 'cancel_release'];

/** The money releases the car to nobody, so the driver whom the desk chose is given the job after it. */
function chosenFetcher(chain: QueueEntry[], context: ReplanContext) {
  const choice = chain.findLast(({ step }) => CHOOSE_THE_FETCHER.includes(step.action));
  const driverId = choice && 'driverId' in choice.step && choice.step.driverId;
  if (!driverId || context.confirmed?.driverId) return [];
  return replan([restated(choice, { action: 'assign_fetcher', driverId })], context);
}

function openWishes(chain: QueueEntry[], context: ReplanContext): QueueEntry[] {
  const lastMove = chain.findLastIndex(tellsWhereabouts);
  const wishes = chain.filter(
    (entry, index) =>
      !isUnversioned(entry) &&
      !tellsWhereabouts(entry) &&
      !(givesJob(entry) && index < lastMove) &&
      // It may be another sighting by now, and the vehicle still offers whichever it has.
      !entry.step.action.endsWith('_sighting'),
  );
  const possible = new Set(replan(wishes, context).map(({ key }) => key));
  const [first, ...rest] = linked(wishes.filter(({ key }) => possible.has(key)));
  if (!first) return [];
  const refusal = chain.find(({ key }) => key === first.key)?.refusal ?? { code: 'stale_version' };
  return [{ ...first, refusal }, ...rest];
}

/** What takes the place of a refused step and its later ones: the facts, to send, and the wishes that still apply. */
export function salvage(chain: QueueEntry[], context: ReplanContext): QueueEntry[] {
  const facts = whatHappened(chain, context);
  const isHandedOver = chain.some(handsOver);
  // Corrections cannot wait for their author, since the handover fixes a stay's details.
  const corrections = chain.filter(({ step }) => isHandedOver && step.action === 'correct');
  const sent = [...replan(corrections, context), ...facts];
  const afterwards = { ...context, confirmed: applyPending(context.confirmed, sent) };
  const kept = [...sent, ...(isHandedOver ? chosenFetcher : openWishes)(chain, afterwards)];
  const { order = 0 } = chain[0] ?? {};
  return kept.map((entry, index) => ({ ...entry, order: order + index / (2 * kept.length) }));
}
