import { defineMessages } from '../define-messages';

export const sites = defineMessages({
  en: {
    title: 'Choose a site',
    stand: '{{site}} – {{service}}',
    switch: 'Switch site: {{name}}',
    search: 'Search sites',
    admin: 'Admin',
    inactive: 'Not taking vehicles',
    noServices: 'No services yet. A manager can add one in Admin.',
    customers: { visitor: 'Visitors', employee: 'Employees' },
    welcome: 'Welcome to {{organisation}}',
    firstSite: 'Add your first site',
    firstSiteHint: 'Name a site, set its prices and invite your staff. Then you can claim the first car.',
    unassigned: 'Ask your manager to add you',
    unassignedHint: '{{email}} is not assigned to any site yet.',
    checkAgain: 'Check again',
  },
  es: {
    title: 'Elige una sede',
    stand: '{{site}} – {{service}}',
    switch: 'Cambiar de sede: {{name}}',
    search: 'Buscar sedes',
    admin: 'Administración',
    inactive: 'No recibe vehículos',
    noServices: 'Aún no hay servicios. Un gerente puede añadir uno en Administración.',
    customers: { visitor: 'Visitantes', employee: 'Empleados' },
    welcome: 'Te damos la bienvenida a {{organisation}}',
    firstSite: 'Añade tu primera sede',
    firstSiteHint:
      'Crea una sede, fija sus precios e invita a tu equipo. Después podrás recibir el primer vehículo.',
    unassigned: 'Pide a tu gerente que te añada',
    unassignedHint: '{{email}} aún no tiene ninguna sede asignada.',
    checkAgain: 'Volver a comprobar',
  },
});
