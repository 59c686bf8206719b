// Every released answer that today's server is meant to give otherwise, as an edit of that answer, by its name.

/** The flags of REFSHUT and REFBOTH were closed, so each has had a refund of this much, from no drawer. */
const REFUND = 1210;
const REFUND_DAY = '2026-03-02';
const paidAfterRefund = { REFSHUT: 1210, REFBOTH: 1510 };

function refundedStay(vehicle) {
  vehicle.paidMinor = paidAfterRefund[vehicle.token];
  vehicle.events.push({ kind: 'refund', detail: { amountMinor: REFUND, method: 'qr' } });
}

function refundsInReport(report) {
  const day = report.days.find((row) => row.day === REFUND_DAY);
  const site = report.sites.find(({ name }) => name === 'Tower A');
  for (const figures of [report, day, site]) {
    figures.refundDueMinor -= 2 * REFUND;
    figures.refundedMinor = 2 * REFUND;
  }
}

const cellsByToken =
  (changes) =>
  ({ untitled: columns }) => {
    for (const [token, cells] of Object.entries(changes)) {
      for (const [heading, cell] of Object.entries(cells))
        columns[heading][columns.Token.indexOf(token)] = cell;
    }
  };

const allWaived = { 'Base fee': '0.00', Tax: '0.00', Total: '0.00' };
const qrAndCash = { Method: 'QR + Cash' };
const qrAndSkip = { Method: 'QR + Skipped' };

const replaceLine =
  (released, ...present) =>
  (lines) =>
    lines.splice(lines.indexOf(released), 1, ...present);

export const differences = {
  records: {
    'vehicle REFSHUT': refundedStay,
    'vehicle REFBOTH': refundedStay,
    'report of Harbour Estates': refundsInReport,
    [`report of Harbour Estates for ${REFUND_DAY}`]: refundsInReport,
    'report of Tower A': refundsInReport,
  },
  lists: {
    'History of Tower A'(stays) {
      for (const stay of stays) stay.paidMinor = paidAfterRefund[stay.token] ?? stay.paidMinor;
    },
  },
  exports: {
    'report of Harbour Estates'({ Totals: { Figure, Value } }) {
      const row = Figure.indexOf('Refunds due');
      Figure.splice(row, 1, 'Refunds due', 'Refunded');
      Value.splice(row, 1, '89.71', '24.20');
      Figure.push('Takings after refunds');
      Value.push('571.74');
    },
    'History of Tower A': cellsByToken({
      SKIP: allWaived,
      DRSKIP: allWaived,
      STAFFNEW: allWaived,
      SKIPPAID: { ...qrAndSkip, ...allWaived },
      PARTSKIP: { ...qrAndSkip, 'Base fee': '9.09', Tax: '0.91', Total: '10.00' },
      NEXTDAY: qrAndCash,
      QRCASH: qrAndCash,
      REFOPEN: qrAndCash,
      REFSHUT: { ...qrAndCash, 'Refund due': '0.00' },
      REFBOTH: { ...qrAndCash, 'Refund due': '3.00' },
    }),
    'History of Tower B': cellsByToken({
      INCLSKIP: { ...qrAndSkip, 'Base fee': '2.82', Tax: '0.51', Total: '3.33' },
    }),
  },
  receipts: {
    REFSHUT: replaceLine('Refund due: ₹12.10', 'Refunded by transfer: ₹12.10'),
    REFBOTH: replaceLine('Refund due: ₹15.10', 'Refunded by transfer: ₹12.10', 'Refund due: ₹3.00'),
  },
};
