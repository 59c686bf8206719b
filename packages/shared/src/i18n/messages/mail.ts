import { defineMessages } from '../define-messages';

export const mail = defineMessages({
  en: {
    code: {
      subject: 'Your Keystand sign-in code',
      title: 'Your sign-in code',
      body: 'Enter this code in Keystand. It works once, for {{minutes}} minutes.',
      footnote: 'If you did not ask for it, ignore this e-mail. Never share the code with anyone.',
    },
    invitation: {
      subject: 'Join {{organisation}} on Keystand',
      title: 'Welcome, {{name}}',
      body: '{{organisation}} has added you to its valet team on Keystand as a {{role}}. Sign in with this e-mail address and we will send you a code. There is no password to remember.',
      open: 'Open Keystand',
      footnote: 'If you were not expecting this, ignore this e-mail.',
      undeliverable: 'Mail to this address is refused. Check its spelling',
    },
  },
  es: {
    code: {
      subject: 'Tu código de acceso a Keystand',
      title: 'Tu código de acceso',
      body: 'Escribe este código en Keystand. Sirve una sola vez, durante {{minutes}} minutos.',
      footnote: 'Si no lo has pedido, ignora este correo. No compartas el código con nadie.',
    },
    invitation: {
      subject: 'Únete a {{organisation}} en Keystand',
      title: 'Te damos la bienvenida, {{name}}',
      body: '{{organisation}} te ha añadido a su equipo de valet en Keystand como {{role}}. Inicia sesión con este correo y te enviaremos un código. No hay contraseña que recordar.',
      open: 'Abrir Keystand',
      footnote: 'Si no esperabas este correo, ignóralo.',
      undeliverable: 'Esta dirección rechaza el correo. Revisa cómo está escrita',
    },
  },
});
