export * from './bookings';
export * from './endpoints';
export * from './forecast';
export * from './order';
export * from './pace';
