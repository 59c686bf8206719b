import { defineMessages } from '../define-messages';

/** Names for the rule book's fixed values. */
export const terms = defineMessages({
  en: {
    state: {
      claimed: 'Claimed',
      in_route: 'In-route',
      parked: 'Parked',
      release_requested: 'Release requested',
      handed_over: 'Handed over',
    },
    fetch: { on_its_way: 'On its way', at_desk: 'At desk' },
    role: { supervisor: 'Supervisor', driver: 'Driver', manager: 'Manager' },
    customerType: { visitor: 'Visitor', employee: 'Employee' },
    settlement: {
      cash: 'Cash',
      qr: 'QR',
      card: 'Card',
      skipped: 'Skipped',
      free: 'Free',
      tenant: 'Tenant',
      pass: 'Pass',
    },
    skipReason: {
      'Management guest': 'Management guest',
      'Tenant agreement': 'Tenant agreement',
      'Service failure': 'Service failure',
      Other: 'Other',
    },
    photoStage: { claim: 'At drop-off', parking: 'At parking', handover: 'At handover' },
    charge: { duration: 'Duration', fee: 'Base fee', tax: 'Tax', total: 'Total', paid: 'Paid', owed: 'Owed' },
    deletedUser: 'Deleted user',
  },
  es: {
    state: {
      claimed: 'Recibido',
      in_route: 'En ruta',
      parked: 'Estacionado',
      release_requested: 'Salida solicitada',
      handed_over: 'Entregado',
    },
    fetch: { on_its_way: 'En camino', at_desk: 'En el mostrador' },
    role: { supervisor: 'Supervisor', driver: 'Conductor', manager: 'Gerente' },
    customerType: { visitor: 'Visitante', employee: 'Empleado' },
    settlement: {
      cash: 'Efectivo',
      qr: 'QR',
      card: 'Tarjeta',
      skipped: 'Omitido',
      free: 'Gratis',
      tenant: 'Inquilino',
      pass: 'Abono',
    },
    skipReason: {
      'Management guest': 'Invitado de la gerencia',
      'Tenant agreement': 'Acuerdo con el inquilino',
      'Service failure': 'Fallo del servicio',
      Other: 'Otro',
    },
    photoStage: { claim: 'Al recibir', parking: 'Al estacionar', handover: 'Al entregar' },
    charge: {
      duration: 'Duración',
      fee: 'Tarifa base',
      tax: 'Impuesto',
      total: 'Total',
      paid: 'Pagado',
      owed: 'Pendiente',
    },
    deletedUser: 'Usuario eliminado',
  },
});
