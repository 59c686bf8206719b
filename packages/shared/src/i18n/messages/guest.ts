import { defineMessages } from '../define-messages';

export const guest = defineMessages({
  en: {
    title: 'Valet ticket',
    token: 'Token',
    bring: 'Bring my car',
    feeSoFar: 'Fee so far',
    payAtDesk: 'Pay at the valet desk when you collect your car.',
    stages: {
      parking: 'Being parked',
      parked: 'Parked',
      requested: 'Requested',
      on_its_way: 'On its way',
      at_desk: 'At desk',
      done: 'Handed over',
    },
    usualWait: 'It usually takes about {{wait}}',
    readyIn: 'Ready in about {{wait}}',
    late: 'This is taking a little longer than usual',
    stale: 'This page cannot update right now. It will keep trying.',
    hints: {
      parking:
        'We are still parking your car. You can call for it here as soon as it is parked, or ask at the desk if you need it now.',
      parked: 'Call for your car when you are ready to leave.',
      requested: 'The valet team has your request.',
      on_its_way: 'A driver is bringing your car to the desk.',
      at_desk: 'Your car is waiting. Show this token at the desk.',
      done: 'Thank you, and drive safely. Your receipt stays here for 7 days.',
    },
    closed: {
      inactive: {
        title: 'This ticket is not active yet',
        hint: 'It starts working as soon as the valet desk is back online, and this page will update by itself. If you need your car now, show your token at the desk.',
      },
      broken: {
        title: 'This link is not complete',
        hint: 'Scan the code on your ticket again, or show your token at the desk.',
      },
      expired: {
        title: 'This ticket has expired',
        hint: 'A ticket stops working 7 days after the car is handed over. The valet desk can print your receipt.',
      },
      busy: { title: 'Too many requests', hint: 'Wait a minute. This page will try again by itself.' },
    },
    sheet: {
      title: 'Guest ticket',
      show: 'Open the ticket',
      offer: 'Ticket {{token}}',
      offerHint: 'Let the guest scan it, or tap to print or share',
      dismiss: 'Hide the ticket',
      code: 'QR code of the guest’s ticket',
      hint: 'The guest scans this to follow the fee and call for the car.',
      inactive: 'Not active yet',
      inactiveHint: 'The guest can keep it: it starts working once this claim has synced.',
      printed: 'Scan to see your fee and call for your car',
      failed: 'The ticket could not be printed or shared',
    },
  },
  es: {
    title: 'Tique de valet',
    token: 'Ficha',
    bring: 'Traer mi vehículo',
    feeSoFar: 'Importe hasta ahora',
    payAtDesk: 'Paga en el mostrador de valet al recoger tu vehículo.',
    stages: {
      parking: 'Estacionando',
      parked: 'Estacionado',
      requested: 'Solicitado',
      on_its_way: 'En camino',
      at_desk: 'En el mostrador',
      done: 'Entregado',
    },
    usualWait: 'Suele tardar alrededor de {{wait}}',
    readyIn: 'Listo en alrededor de {{wait}}',
    late: 'Está tardando un poco más de lo habitual',
    stale: 'Esta página no puede actualizarse ahora. Seguirá intentándolo.',
    hints: {
      parking:
        'Aún estamos estacionando tu vehículo. Podrás pedirlo aquí en cuanto esté estacionado; si lo necesitas ya, acude al mostrador.',
      parked: 'Pide tu vehículo cuando vayas a salir.',
      requested: 'El equipo de valet ya tiene tu solicitud.',
      on_its_way: 'Un conductor está llevando tu vehículo al mostrador.',
      at_desk: 'Tu vehículo te espera. Muestra esta ficha en el mostrador.',
      done: 'Gracias y buen viaje. Tu recibo estará aquí durante 7 días.',
    },
    closed: {
      inactive: {
        title: 'Este tique aún no está activo',
        hint: 'Funcionará en cuanto el mostrador recupere la conexión, y esta página se actualizará sola. Si necesitas tu vehículo ya, muestra tu ficha en el mostrador.',
      },
      broken: {
        title: 'Este enlace está incompleto',
        hint: 'Vuelve a escanear el código de tu tique o muestra tu ficha en el mostrador.',
      },
      expired: {
        title: 'Este tique ha caducado',
        hint: 'El tique deja de funcionar 7 días después de la entrega. En el mostrador pueden imprimir tu recibo.',
      },
      busy: {
        title: 'Demasiadas solicitudes',
        hint: 'Espera un minuto. Esta página lo intentará de nuevo sola.',
      },
    },
    sheet: {
      title: 'Tique del cliente',
      show: 'Abrir el tique',
      offer: 'Tique {{token}}',
      offerHint: 'El cliente puede escanearlo. Toca para imprimir',
      dismiss: 'Ocultar el tique',
      code: 'Código QR del tique del cliente',
      hint: 'El cliente lo escanea para ver el importe y pedir su vehículo.',
      inactive: 'Aún no está activo',
      inactiveHint: 'El cliente puede guardarlo: funcionará cuando se sincronice esta recepción.',
      printed: 'Escanea para ver el importe y pedir tu vehículo',
      failed: 'No se pudo imprimir ni compartir el tique',
    },
  },
});
