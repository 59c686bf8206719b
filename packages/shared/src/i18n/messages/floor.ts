import { defineMessages } from '../define-messages';

/** News of a job, key hooks and the room in each zone. */
export const floor = defineMessages({
  en: {
    changed: 'Token {{token}} has changed. Check its card.',
    withdrawn: 'Token {{token}} is no longer your job',
    unshown: 'Not seen',
    unshownMark: 'Not seen by driver',
    leftByMeHint: 'Another driver has the job now. They or the desk will confirm where you left the car.',
    withHook: '{{place}}, key on hook {{keyHook}}',
    bayTaken: 'Token {{token}} is recorded in this bay. You can still save.',
    hookTaken: 'The key of token {{token}} is recorded on this hook. You can still save.',
    zoneFull: '{{zone}} is recorded as full. You can still save.',
    freeSpaces: 'Free spaces',
    free_zero: '{{zone}} · Full',
    free_one: '{{zone}} · {{count}} free',
    free_other: '{{zone}} · {{count}} free',
    capacity: {
      title: 'Zone capacity',
      off: 'Show staff the free spaces',
      hint: 'How many cars each zone holds. Staff then see its free spaces. Leave a zone blank to keep no count.',
      spacesIn: 'Spaces in {{zone}}',
      invalid: 'Enter a whole number, such as 40',
    },
  },
  es: {
    changed: 'La ficha {{token}} ha cambiado. Revisa su tarjeta.',
    withdrawn: 'La ficha {{token}} ya no es tarea tuya',
    unshown: 'Sin ver',
    unshownMark: 'El conductor no la ha visto',
    leftByMeHint:
      'Ahora la tarea es de otro conductor. Esa persona o el mostrador confirmará dónde dejaste el vehículo.',
    withHook: '{{place}}, llave en el gancho {{keyHook}}',
    bayTaken: 'La ficha {{token}} figura en esta plaza. Aun así puedes guardar.',
    hookTaken: 'La llave de la ficha {{token}} figura en este gancho. Aun así puedes guardar.',
    zoneFull: '{{zone}} figura sin plazas libres. Aun así puedes guardar.',
    freeSpaces: 'Plazas libres',
    free_zero: '{{zone}} · Llena',
    free_one: '{{zone}} · {{count}} libre',
    free_other: '{{zone}} · {{count}} libres',
    capacity: {
      title: 'Capacidad por zona',
      off: 'Muestra las plazas libres al personal',
      hint: 'Cuántos vehículos caben en cada zona. El personal verá sus plazas libres. Deja una zona en blanco para no contarla.',
      spacesIn: 'Plazas en {{zone}}',
      invalid: 'Escribe un número entero, como 40',
    },
  },
});
