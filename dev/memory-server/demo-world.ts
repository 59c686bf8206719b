import { randomUUID } from 'node:crypto';
import { customerTypes, NO_PAYMENT_OPTIONS, NO_TAX_DETAILS, type Role } from '@keystand/shared';
import bcrypt from 'bcryptjs';
import { DEMO_PIN, demoLogins } from '../demo/organisation';
import { standardTariff } from '../demo/tariff';
import type { Member, World } from './memory';

/** One empty site with the test logins, and an employee whose badge reads `E1001`. */
export function demoWorld(): World {
  const [orgId, siteId] = [randomUUID(), randomUUID()];
  const tariff = { id: randomUUID(), name: 'Standard', ...standardTariff };
  const member = (role: Role, name: string, pinHash?: string): Member => ({
    id: randomUUID(),
    orgId,
    name,
    email: demoLogins[role],
    phone: null,
    role,
    siteIds: [siteId],
    onDuty: true,
    available: true,
    hasPin: pinHash !== undefined,
    pinHash,
    pushToken: null,
  });

  return {
    organisation: {
      id: orgId,
      name: 'Meridian Estates',
      currency: 'INR',
      taxId: null,
      language: 'en',
      createdAt: new Date().toISOString(),
    },
    sites: [
      {
        id: siteId,
        orgId,
        name: 'Tower A',
        zones: ['A', 'B'],
        timezone: 'Asia/Kolkata',
        active: true,
        pickupPoint: null,
        ...NO_PAYMENT_OPTIONS,
        ...NO_TAX_DETAILS,
        payee: { scheme: 'upi', name: 'Meridian Estates', address: 'meridian@demobank' },
        services: [
          {
            id: randomUUID(),
            siteId,
            name: 'Valet',
            tariffId: tariff.id,
            tariff,
            customerTypes: [...customerTypes],
          },
        ],
      },
    ],
    users: [
      member('manager', 'Meera Iyer', bcrypt.hashSync(DEMO_PIN, 4)),
      member('supervisor', 'Sana Qureshi'),
      member('driver', 'Dev Patel'),
    ],
    employees: [
      {
        id: randomUUID(),
        orgId,
        employeeCode: 'E1001',
        name: 'Nisha Menon',
        company: 'Banyan Legal',
        tenantId: null,
        qrPayload: 'E1001',
        verified: true,
      },
    ],
  };
}
