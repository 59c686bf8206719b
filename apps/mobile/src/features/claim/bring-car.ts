import { type CustomerType, isSameValue, type KnownCar } from '@keystand/shared';
import { type Brought, type ClaimForm, fillEmployee, openingValues } from './claim-values';

type Name = keyof Brought['fields'];

const blank = () => openingValues('', []);

/** Empties what a known car brought, bar anything that has been changed since. */
export function takeCarBack(form: ClaimForm) {
  const { brought, ...values } = form.getValues();
  if (!brought) return;
  for (const name of Object.keys(brought.fields) as Name[])
    if (isSameValue(values[name], brought.fields[name])) form.setValue(name, blank()[name]);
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
  form.setValue('customerType', car.customerType);
  form.clearErrors(['visitorName', 'visitorPhone', 'employee']);
  if (car.employeeId) {
    fillEmployee(form, {
      id: car.employeeId,
      employeeCode: car.employeeCode ?? '',
      name: car.employeeName ?? '',
      company: car.employeeCompany ?? '',
    });
    return ['employee', 'knownEmployee'];
  }
  form.setValue('visitorName', car.visitorName ?? '');
  if (visitorPhone) return ['visitorName'];
  form.setValue('visitorPhone', car.visitorPhone ?? '');
  return ['visitorName', 'visitorPhone'];
}

/** Sets the plate. A known car also fills the blank fields, in place of the last one's, if `taken` has its customer. */
export function bringCar(form: ClaimForm, car: KnownCar | { plate: string }, taken: CustomerType[]) {
  takeCarBack(form);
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
