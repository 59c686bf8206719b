import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme';

/** Each is a tile on Admin, a route under `/admin` and a group of words. */
export const sections = {
  sites: { icon: 'business-outline', tone: 'accent' },
  services: { icon: 'car-outline', tone: 'indigo' },
  tariffs: { icon: 'pricetags-outline', tone: 'success' },
  users: { icon: 'people-outline', tone: 'warning' },
  employees: { icon: 'id-card-outline', tone: 'indigo' },
  tenants: { icon: 'storefront-outline', tone: 'success' },
  organisation: { icon: 'briefcase-outline', tone: 'accent' },
  pin: { icon: 'keypad-outline', tone: 'warning' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;
