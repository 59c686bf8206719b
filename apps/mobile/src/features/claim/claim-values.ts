import {
  claimInput,
  type ClaimInput,
  type CustomerType,
  type EmployeeDetails,
  problem,
  vehicleDetailsInput,
} from '@keystand/shared';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { LocalPhoto } from '@/lib/photos';
import { employeesWithCode } from './directory';

export type KnownEmployee = EmployeeDetails & { id: string; scanned?: boolean };

/** New claim's fields, as typed. */
export interface ClaimValues {
  token: string;
  plate: string;
  photos: LocalPhoto[];
  make: string;
  colour: string;
  customerType: CustomerType;
  visitorName: string;
  visitorPhone: string;
  employee: EmployeeDetails;
  /** Whose badge was scanned or id typed. Their name and company stand in for the typed ones. */
  knownEmployee: KnownEmployee | null;
  /** The tenant that a visitor has come to, where it pays. */
  tenantId?: string | null;
  driverId: string | null;
  keyHook: string;
  conditionNote: string;
  brought?: Brought | null;
}

/** What a known car filled in, which goes again with its plate. */
export interface Brought {
  plate: string;
  fields: Partial<
    Pick<ClaimValues, 'make' | 'colour' | 'visitorName' | 'visitorPhone' | 'employee' | 'knownEmployee'>
  >;
}

/** A blank form or a draft, which may have been begun under a service that takes other customers. */
export const openingValues = (
  token: string,
  taken: CustomerType[],
  draft: Partial<ClaimValues> = {},
): ClaimValues => ({
  token,
  plate: '',
  photos: [],
  make: '',
  colour: '',
  visitorName: '',
  visitorPhone: '',
  employee: { employeeCode: '', name: '', company: '' },
  knownEmployee: null,
  tenantId: null,
  driverId: null,
  keyHook: '',
  conditionNote: '',
  ...draft,
  customerType: taken.find((type) => type === (draft.customerType ?? 'visitor')) ?? taken[0] ?? 'visitor',
});

/** Whether there is anything to lose. */
export const isBegun = ({ token, customerType, photos, employee, ...typed }: ClaimValues) =>
  photos.length > 0 || Object.values({ ...typed, ...employee }).some(Boolean);

const { driverId, conditionNote, tenantId, badge } = claimInput.shape;
const photoList = z.array(z.custom<LocalPhoto>());
const details = vehicleDetailsInput
  .safeExtend({ driverId, conditionNote, photos: photoList })
  // With no company, the server would take a typed id for whoever has it already.
  .refine(
    ({ employeeId, employee }) =>
      employeeId || !employee || employee.company || employeesWithCode(employee.employeeCode).length === 0,
    { path: ['employee', 'company'], ...problem('roster.desk.companyRequired') },
  );

/** What was typed for the other type of customer stays in the form, but is neither checked nor saved. */
const chosenCustomer = z.transform(
  ({
    visitorName,
    visitorPhone,
    employee,
    knownEmployee,
    tenantId,
    ...car
  }: ClaimValues): z.input<typeof details> & Pick<ClaimInput, 'tenantId' | 'badge'> =>
    car.customerType === 'visitor'
      ? { ...car, visitorName, visitorPhone, tenantId }
      : {
          ...car,
          employeeId: knownEmployee?.id,
          employee: knownEmployee ?? employee,
          badge: knownEmployee?.scanned ? 'scanned' : 'typed',
        },
);

export const correctionSchema = chosenCustomer.pipe(details);
export const claimSchema = chosenCustomer.pipe(
  details.safeExtend({
    tenantId,
    badge,
    photos: photoList.refine(({ length }) => length > 0, problem('claim.photoRequired')),
  }),
);

export type CompleteClaim = z.output<typeof claimSchema>;
export type ClaimForm = UseFormReturn<ClaimValues, unknown, CompleteClaim>;

export function fillEmployee(form: ClaimForm, employee: KnownEmployee) {
  form.setValue('customerType', 'employee');
  form.setValue('employee.employeeCode', employee.employeeCode);
  form.setValue('knownEmployee', employee);
  form.clearErrors('employee');
}

export const firstCustomerField = (form: ClaimForm) =>
  form.getValues('customerType') === 'visitor' ? 'visitorName' : 'employee.employeeCode';
