import { defineMessages } from '../define-messages';

export const privateLinks = defineMessages({
  en: {
    employeeLink: {
      title: 'Standing link',
      subtitle: 'One page for their car, every day',
      hint: 'Whoever has this link can see and call for the car. Give it only to {{name}}.',
    },
    lobbyLink: {
      title: 'Lobby screen',
      subtitle: 'Tokens that are coming and ready',
      hint: 'Open this link in the browser of a screen at {{name}}. It shows no names or plates.',
    },
    tenantLink: {
      title: 'Reception’s link',
      subtitle: 'Where it validates its visitors',
      hint: 'Whoever has this link can validate visitors at the cost of {{name}}, and see its list. Give it only to its reception.',
    },
    code: 'QR code of the link',
    create: 'Create link',
    replace: 'Replace link',
    replaceQuestion: 'Replace this link?',
    end: 'Turn off',
    endQuestion: 'Turn this link off?',
    stopsWorking: 'The present link stops working at once.',
    shareFailed: 'The link could not be shared',
    site: {
      title: 'Guests',
      subtitle: 'Pickup point and lobby screen',
      pickupPoint: 'Pickup point',
      pickupHint: 'Optional. Where guests collect their car, such as North entrance.',
    },
    lobby: {
      ready: 'Ready',
      coming: 'Coming',
      empty: 'Scan your ticket to call for your car',
      emptyHint: 'Your token will appear here.',
    },
  },
  es: {
    employeeLink: {
      title: 'Enlace permanente',
      subtitle: 'Una página para su vehículo, cada día',
      hint: 'Quien tenga este enlace puede ver y pedir el vehículo. Dáselo solo a {{name}}.',
    },
    lobbyLink: {
      title: 'Pantalla del vestíbulo',
      subtitle: 'Fichas en camino y listas',
      hint: 'Abre este enlace en el navegador de una pantalla de {{name}}. No muestra nombres ni matrículas.',
    },
    tenantLink: {
      title: 'Enlace de recepción',
      subtitle: 'Para validar a sus visitantes',
      hint: 'Quien tenga este enlace puede validar visitantes a cargo de {{name}} y ver su lista. Dáselo solo a su recepción.',
    },
    code: 'Código QR del enlace',
    create: 'Crear enlace',
    replace: 'Reemplazar enlace',
    replaceQuestion: '¿Reemplazar este enlace?',
    end: 'Desactivar',
    endQuestion: '¿Desactivar este enlace?',
    stopsWorking: 'El enlace actual deja de funcionar de inmediato.',
    shareFailed: 'No se pudo compartir el enlace',
    site: {
      title: 'Clientes',
      subtitle: 'Punto de recogida y pantalla del vestíbulo',
      pickupPoint: 'Punto de recogida',
      pickupHint: 'Opcional. Dónde recogen su vehículo los clientes; por ejemplo, Entrada norte.',
    },
    lobby: {
      ready: 'Listos',
      coming: 'En camino',
      empty: 'Escanea tu tique para pedir tu vehículo',
      emptyHint: 'Tu ficha aparecerá aquí.',
    },
  },
});
