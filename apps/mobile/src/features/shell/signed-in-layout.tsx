import { hasAccess, type Access } from '@keystand/shared';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useCheckInReadiness } from '@/features/claim/use-check-in-readiness';
import { useCheckDelivery } from '@/features/key-check/use-check-delivery';
import { ScreenQueries, useCurrentScreens, useCurrentSession } from '@/lib/current';
import { useActiveService, useActiveSite, useUser } from '@/lib/session';
import { ScreenStack } from './screen-stack';
import { StayAwake } from './stay-awake';

/** These lists go by a route's first segment. The server enforces access; this only spares a dead end. */
const needNoSite = ['sites', 'settings', 'help', 'attention', 'admin'];
const needNoService = ['history', 'cash-up', 'passes', 'reports', 'review', 'vehicle'];
const accessBySection: Record<string, Access> = {
  admin: 'manager',
  review: 'manager',
  reports: 'manager',
  claim: 'desk',
  history: 'desk',
  drivers: 'desk',
  'cash-up': 'desk',
  'key-check': 'desk',
  passes: 'desk',
};

export function SignedInLayout() {
  useCurrentScreens();
  return (
    <>
      <ScreenStack screenLayout={({ route, children }) => <Guard routeName={route.name}>{children}</Guard>} />
      <Background />
      <StayAwake />
    </>
  );
}

/** A component of its own, so that its updates do not render the stack again. */
function Background() {
  useCheckDelivery();
  useCheckInReadiness();
  return null;
}

/** Wraps each screen, so one further down the stack also stops when its site or role is taken away. */
function Guard({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { role } = useUser();
  const site = useActiveSite();
  const service = useActiveService();
  const [section = ''] = routeName.split('/');
  useCurrentSession(needNoSite.includes(section));
  if (!hasAccess(role, accessBySection[section] ?? 'staff')) return <Redirect href="/" />;
  const chosen = needNoService.includes(section) ? site : service;
  if (!chosen && !needNoSite.includes(section)) return <Redirect href="/sites" />;
  return <ScreenQueries>{children}</ScreenQueries>;
}
