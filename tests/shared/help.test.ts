import { languages, translator } from '@keystand/shared';

/** The buttons and headings that each topic sends its reader to. */
const named = {
  claim: ['board.newClaim', 'claim.scan.open', 'common.save'],
  assign: ['vehicle.action.assign', 'board.place.drivers'],
  release: [
    'checkOut.scan.title',
    'checkOut.step.send',
    'terms.state.release_requested',
    'vehicle.action.request_release',
    'terms.fetch.on_its_way',
    'terms.fetch.at_desk',
  ],
  collect: [
    'vehicle.action.collect',
    'payment.cash.takeExact',
    'terms.settlement.cash',
    'terms.settlement.qr',
    'receipt.carIsHere',
    'receipt.stillToFetch',
  ],
  bookings: ['checkOut.queue.later', 'vehicle.action.cancel_release'],
  standingLink: [
    'vehicle.action.ticket',
    'privateLinks.employeeLink.title',
    'privateLinks.replace',
    'vehicle.action.replace_ticket',
  ],
  extras: ['board.place.admin', 'admin.extras.title'],
  payee: ['board.place.admin', 'payment.payee.title'],
  validate: ['tenants.validate', 'tenants.takeOff'],
  passes: ['passes.title', 'passes.new', 'passes.end.title'],
  tenants: ['board.place.admin', 'admin.tenants.title', 'privateLinks.tenantLink.title'],
  monthEnd: [
    'statements.title',
    'statements.issue.confirm',
    'statements.pay.title',
    'statements.view.unsettled',
  ],
  skip: ['vehicle.action.skip'],
  alreadyPaid: ['payment.paid.kept'],
  refund: ['vehicle.action.receipt', 'receipt.refund.title', 'receipt.changeMethod.title'],
  company: ['vehicle.action.receipt', 'tax.buyer.add'],
  noToken: ['board.more', 'vehicle.action.name_collector', 'vehicle.action.replace_ticket'],
  keys: ['board.more', 'board.place.keys', 'keys.add.title', 'keys.finish'],
  cashUp: ['board.more', 'board.place.cashUp', 'cashUp.countDrawer'],
  offline: ['sync.attention.title'],
  duty: ['drivers.onDuty', 'drivers.available'],
  park: ['drivers.myJobs', 'vehicle.action.park'],
  fetch: ['vehicle.action.start_fetch', 'vehicle.action.arrive'],
  takeJob: ['checkOut.takeNext', 'drivers.unassigned', 'vehicle.action.take'],
  setUp: ['board.place.admin'],
  pin: ['board.place.admin', 'admin.pin.title'],
  review: ['board.place.review', 'review.close'],
  activity: ['board.place.admin', 'activity.title'],
  erase: ['board.place.admin', 'erasure.title', 'erasure.find'],
  reports: ['board.place.reports', 'board.place.history'],
};

test.each(languages)('Help in %s names each control as the screen does', (language) => {
  const t = translator(language);
  for (const [topic, labels] of Object.entries(named)) {
    for (const label of labels) expect(t(`help.topics.${topic}.text`)).toContain(t(label));
  }
});
