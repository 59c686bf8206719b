import { defineMessages } from '../define-messages';

export const sync = defineMessages({
  en: {
    error: {
      no_connection: 'No connection',
      timeout: 'The server took too long to answer. Try again',
      storage_full: 'Not saved: this device’s storage is full. Free some space and try again',
      photo_lost: 'The photo is no longer on this device',
      unexpected: 'Something went wrong. Try again',
    },
    banner: {
      offline: 'Offline',
      pending_one: '{{count}} pending',
      pending_other: '{{count}} pending',
      attention_one: '{{count}} needs attention',
      attention_other: '{{count}} need attention',
      others_one: '{{count}} waiting from another user',
      others_other: '{{count}} waiting from another user',
    },
    notify: {
      park: 'Park token {{token}}, {{plate}}',
      fetch: 'Bring token {{token}}, {{plate}}, to the desk',
      release: 'Release requested for token {{token}}, {{plate}}',
    },
  },
  es: {
    error: {
      no_connection: 'Sin conexión',
      timeout: 'El servidor ha tardado demasiado. Inténtalo de nuevo',
      storage_full: 'No se ha guardado: el dispositivo está lleno. Libera espacio e inténtalo de nuevo',
      photo_lost: 'La foto ya no está en este dispositivo',
      unexpected: 'Algo ha fallado. Inténtalo de nuevo',
    },
    banner: {
      offline: 'Sin conexión',
      pending_one: '{{count}} pendiente',
      pending_other: '{{count}} pendientes',
      attention_one: '{{count}} requiere atención',
      attention_other: '{{count}} requieren atención',
      others_one: '{{count}} de otro usuario en espera',
      others_other: '{{count}} de otro usuario en espera',
    },
    notify: {
      park: 'Estaciona la ficha {{token}}, {{plate}}',
      fetch: 'Trae la ficha {{token}}, {{plate}}, al mostrador',
      release: 'Salida solicitada para la ficha {{token}}, {{plate}}',
    },
  },
});
