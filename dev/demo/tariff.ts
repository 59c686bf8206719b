/** A stay of 40 minutes costs 550 on this tariff, and one of 130 minutes costs 1210. */
export const standardTariff = {
  graceMinutes: 10,
  firstHourMinor: 500,
  perHourMinor: 300,
  dailyCapMinor: 3000,
  employeeRateMinor: 200,
  taxRatePct: 10,
  taxInclusive: false,
};
