import { type CustomerType, isSameValue, type KnownCar } from '@keystand/shared';
import { type Brought, type ClaimForm, fillEmployee, openingValues } from './claim-values';
import { employeeOfCar } from './directory';

type Name = keyof Brought['fields'];

/** Empties what a known car brought, bar anything that has been changed since. */
export function takeCarBack(form: ClaimForm, taken: CustomerType[]) {
  const { brought, ...values } = form.getValues();
  if (!brought) return;
  const blank = openingValues('', taken);
  const names = Object.keys(brought.fields) as Name[];
  const unchanged = names.filter((name) => isSameValue(values[name], brought.fields[name]));
  for (const name of unchanged) form.setValue(name, blank[name]);
  if (unchanged.includes('knownEmployee')) form.setValue('customerType', blank.customerType);
  form.setValue('brought', null);
}

/** Someone who has shown their badge stays, whichever car is picked next. */
export function keepCustomer(form: ClaimForm) {
  const { brought } = form.getValues();
  if (!brought) return;
  const { employee, knownEmployee, ...fields } = brought.fields;
  form.setValue('brought', { ...brought, fields });
}

/** A customer who was already scanned or typed in is kept: the car may have changed hands. */
function bringCustomer(form: ClaimForm, car: KnownCar): Name[] {
  const { customerType, visitorName, visitorPhone, employee } = form.getValues();
  if (customerType === 'visitor' ? visitorName : Object.values(employee).some(Boolean)) return [];
  const returning = employeeOfCar(car);
  if (car.customerType === 'employee' && !returning) return [];
  form.setValue('customerType', car.customerType);
  form.clearErrors(['visitorName', 'visitorPhone', 'employee']);
  if (returning) {
    fillEmployee(form, returning);
    return ['employee', 'knownEmployee'];
  }
  form.setValue('visitorName', car.visitorName ?? '');
  if (visitorPhone) return ['visitorName'];
  form.setValue('visitorPhone', car.visitorPhone ?? '');
  return ['visitorName', 'visitorPhone'];
}

/** Sets the plate. A known car also fills the blank fields, in place of the last one's, if `taken` has its customer. */
export function bringCar(form: ClaimForm, car: KnownCar | { plate: string }, taken: CustomerType[]) {
  takeCarBack(form, taken);
  form.setValue('plate', car.plate);
  form.clearErrors('plate');
  if (!('seenAt' in car)) return;

  const names: Name[] = [];
  for (const name of ['make', 'colour'] as const) {
    if (form.getValues(name)) continue;
    form.setValue(name, car[name]);
    names.push(name);
  }
  if (taken.includes(car.customerType)) names.push(...bringCustomer(form, car));
  const fields = Object.fromEntries(names.map((name) => [name, form.getValues(name)]));
  form.setValue('brought', { plate: car.plate, fields });
}
