import { defineMessages } from '../define-messages';

export const leaks = defineMessages({
  en: {
    arrivedLate: 'Synced {{delay}} late, {{moment}}',
    badge: { scanned: 'Badge scanned', typed: 'Badge not scanned' },
    secondCar: '{{name}} already has a car here',
    secondCarHint: 'It is {{plate}}, with token {{token}}. A manager will review a second one.',
    bothPlates: 'Was {{was}}, corrected to {{now}}',
    claimPhoto: 'The car as it was claimed',
    carriedFloat: 'Float at the last cash-up',
    floatDiffers: 'The last cash-up had a float of {{amount}}. A manager will review the change.',
    matchesNewFloat: 'The count matches only with the new float.',
    floatChanged: 'The float changed from {{from}} to {{to}}. That goes to the manager for review.',
  },
  es: {
    arrivedLate: 'Sincronizado {{delay}} tarde, {{moment}}',
    badge: { scanned: 'Credencial escaneada', typed: 'Credencial sin escanear' },
    secondCar: '{{name}} ya tiene un vehículo aquí',
    secondCarHint: 'Es {{plate}}, con la ficha {{token}}. Un gerente revisará el segundo.',
    bothPlates: 'Era {{was}}, corregida a {{now}}',
    claimPhoto: 'El vehículo al recibirlo',
    carriedFloat: 'Fondo del último cierre',
    floatDiffers: 'El último cierre tenía un fondo de {{amount}}. Un gerente revisará el cambio.',
    matchesNewFloat: 'El recuento solo cuadra con el nuevo fondo.',
    floatChanged: 'El fondo cambió de {{from}} a {{to}}. Pasa a revisión del gerente.',
  },
});
