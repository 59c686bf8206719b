import type { Faker } from '@faker-js/faker';
import { carColours, type Employee, type ResolvedDetails } from '@keystand/shared';

const makes = [
  'Maruti Suzuki',
  'Hyundai',
  'Tata',
  'Mahindra',
  'Toyota',
  'Honda',
  'Kia',
  'Skoda',
  'BMW',
  'Audi',
];
const regions = ['KA', 'KA', 'KA', 'KA', 'KA', 'TN', 'MH', 'KL', 'TS', 'DL'];

export const inventName = (faker: Faker) => `${faker.person.firstName()} ${faker.person.lastName()}`;

/** A car and whoever brings it: the employee, or a visitor where there is none. */
export function inventCustomer(
  faker: Faker,
  employee?: Employee,
): Omit<ResolvedDetails, 'token' | 'keyHook'> {
  const { helpers, string } = faker;
  return {
    plate: `${helpers.arrayElement(regions)}${string.numeric(2)} ${string.alpha(2).toUpperCase()} ${string.numeric(4)}`,
    make: helpers.arrayElement(makes),
    colour: helpers.arrayElement([...carColours, ...carColours.slice(0, 6), ...carColours.slice(0, 6)]),
    customerType: employee ? 'employee' : 'visitor',
    visitorName: inventName(faker),
    visitorPhone: helpers.maybe(() => `+91 55501 ${string.numeric(5)}`) ?? null,
    employeeId: employee?.id,
    employee,
  };
}
