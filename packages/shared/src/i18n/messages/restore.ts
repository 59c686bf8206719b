import { defineMessages } from '../define-messages';

export const restore = defineMessages({
  en: {
    title: 'The server has lost recent work',
    hint: 'That happens when it is restored from a backup. This phone can send its own copy again.',
    sendAll: 'Send {{count}} cars again',
    send: 'Send again',
    sendAnyway: 'The guest paid twice: send it',
    dismiss: 'Don’t send',
    dismissTitle: 'Forget this phone’s copy of token {{token}}?',
    dismissHint: 'The server stays as it is. This cannot be undone.',
    dismissConfirm: 'Forget it',
    unknownGuest: 'Unknown guest',
    waitsFor: {
      desk: 'The desk has to send this car again first. Your steps wait here until it has.',
      token:
        'On the server another car has this token. If that one has left, have it sent or settled first. Otherwise this one will need a new token.',
    },
    caveat: {
      settled_since:
        'This car has been settled since. If someone entered this same money again, don’t send it.',
      paid_elsewhere:
        'This phone does not hold its payment. Cash and cards come back from the phone that took them; a QR payment or a skip must be entered again.',
    },
  },
  es: {
    title: 'El servidor ha perdido trabajo reciente',
    hint: 'Ocurre al restaurarlo desde una copia de seguridad. Este teléfono puede reenviar lo que conserva.',
    sendAll: 'Reenviar {{count}} vehículos',
    send: 'Reenviar',
    sendAnyway: 'El cliente pagó dos veces: enviar',
    dismiss: 'No enviar',
    dismissTitle: '¿Olvidar la copia de la ficha {{token}} en este teléfono?',
    dismissHint: 'El servidor se queda como está. No se puede deshacer.',
    dismissConfirm: 'Olvidarla',
    unknownGuest: 'Cliente desconocido',
    waitsFor: {
      desk: 'Antes tienen que reenviar este vehículo desde el mostrador. Tus pasos esperan aquí hasta entonces.',
      token:
        'En el servidor otro vehículo tiene esta ficha. Si ya salió, hay que reenviarlo o saldarlo antes. Si no, este necesitará otra ficha.',
    },
    caveat: {
      settled_since:
        'Este vehículo se ha saldado después. Si alguien volvió a registrar este mismo dinero, no lo envíes.',
      paid_elsewhere:
        'Este teléfono no tiene su pago. El efectivo y las tarjetas vuelven desde el teléfono que los cobró; un pago QR o un cobro omitido hay que registrarlo de nuevo.',
    },
  },
});
