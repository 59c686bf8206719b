import { defineMessages } from '../define-messages';

export const booking = defineMessages({
  en: {
    open: 'Bring it at a set time',
    change: 'Change the time',
    day: 'Day',
    time: 'Time',
    today: 'Today',
    tomorrow: 'Tomorrow',
    book: 'Book this time',
    withdraw: 'Withdraw the booking',
    booked: 'Booked for {{time}}',
    bookedHint: 'We will start on it in time. Until we do, you can change or withdraw this.',
    mark: 'Booked {{time}}',
    problems: {
      time: 'Choose a time that is still to come, today or tomorrow.',
      called: 'We have already started on your car. To put it off, ask at the desk.',
    },
  },
  es: {
    open: 'Traerlo a una hora fija',
    change: 'Cambiar la hora',
    day: 'Día',
    time: 'Hora',
    today: 'Hoy',
    tomorrow: 'Mañana',
    book: 'Reservar esta hora',
    withdraw: 'Anular la reserva',
    booked: 'Hora reservada: {{time}}',
    bookedHint: 'Iremos a buscarlo a tiempo. Hasta entonces puedes cambiar o anular la reserva.',
    mark: 'Reserva {{time}}',
    problems: {
      time: 'Elige una hora que aún no haya pasado, de hoy o de mañana.',
      called: 'Tu vehículo ya está solicitado. Para aplazarlo, acude al mostrador.',
    },
  },
});
