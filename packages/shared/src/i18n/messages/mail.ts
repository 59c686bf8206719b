import { defineMessages } from '../define-messages';

export const mail = defineMessages({
  en: {
    code: {
      subject: 'Your Keystand sign-in code',
      title: 'Your sign-in code',
      body: 'Enter this code in Keystand. It works once, for {{minutes}} minutes.',
      footnote: 'If you did not ask for it, ignore this e-mail. Never share the code with anyone.',
      backup: 'If the code is refused, pick “Use the backup code” and enter {{backupCode}}',
    },
    proof: {
      subject: 'Confirm a change to your Keystand account',
      title: 'Your code to change your e-mail or PIN, a payee or the bank’s secret',
    },
    newAddress: { subject: 'Confirm your new Keystand address', title: 'Your code to confirm this address' },
    notice: {
      emailChanged: {
        subject: 'Your Keystand e-mail was changed',
        body: 'Your account at {{organisation}} now signs in as {{email}}.',
        footnote: 'If you were not expecting this, tell a manager at {{organisation}} at once.',
      },
      pinSet: {
        subject: 'Your Keystand PIN was set',
        body: 'Your account at {{organisation}} has a new approval PIN.',
        footnote: 'If this was not you, sign your devices out in Settings, then change the PIN.',
      },
      payee: {
        subject: 'The QR payee of {{site}} was changed',
        body: '{{name}} ({{email}}) set the QR payments of {{site}} to go to: {{account}}',
        footnote: 'If you were not expecting this, check Admin, Activity at once.',
      },
      payeeRemoved: {
        subject: 'The QR payee of {{site}} was removed',
        body: '{{name}} ({{email}}) removed the payee, so {{site}} takes no QR payments.',
        footnote: 'If you were not expecting this, check Admin, Activity.',
      },
      bankSecret: {
        subject: 'The bank secret of {{organisation}} was replaced',
        body: '{{name}} ({{email}}) replaced the secret that signs the bank’s notices.',
        footnote: 'If you were not expecting this, check Admin, Activity at once.',
      },
      newManager: {
        subject: '{{organisation}} has a new manager on Keystand',
        body: '{{name}} ({{email}}) is now a manager at {{organisation}}.',
        footnote: 'If nobody meant this, remove them in Admin and sign out any lost device.',
      },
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
      backup: 'Si el código se rechaza, elige «Usar el código de respaldo» y escribe {{backupCode}}',
    },
    proof: {
      subject: 'Confirma un cambio en tu cuenta de Keystand',
      title: 'Tu código para cambiar tu correo, tu PIN, un beneficiario o el secreto del banco',
    },
    newAddress: {
      subject: 'Confirma tu nueva dirección de Keystand',
      title: 'Tu código para confirmar esta dirección',
    },
    notice: {
      emailChanged: {
        subject: 'Tu correo de Keystand ha cambiado',
        body: 'Tu cuenta de {{organisation}} ahora inicia sesión con {{email}}.',
        footnote: 'Si no lo esperabas, avisa cuanto antes a un gerente de {{organisation}}.',
      },
      pinSet: {
        subject: 'Se ha guardado tu PIN de Keystand',
        body: 'Tu cuenta de {{organisation}} tiene un nuevo PIN de aprobación.',
        footnote: 'Si no has sido tú, cierra la sesión de tus dispositivos en Ajustes y cambia el PIN.',
      },
      payee: {
        subject: 'El beneficiario QR de {{site}} ha cambiado',
        body: '{{name}} ({{email}}) ha indicado que los pagos por QR de {{site}} vayan a: {{account}}',
        footnote: 'Si no lo esperabas, revisa cuanto antes Administración, Actividad.',
      },
      payeeRemoved: {
        subject: 'Se ha quitado el beneficiario QR de {{site}}',
        body: '{{name}} ({{email}}) ha quitado el beneficiario, así que {{site}} no acepta pagos por QR.',
        footnote: 'Si no lo esperabas, revisa Administración, Actividad.',
      },
      bankSecret: {
        subject: 'Se ha sustituido el secreto bancario de {{organisation}}',
        body: '{{name}} ({{email}}) ha sustituido el secreto que firma los avisos del banco.',
        footnote: 'Si no lo esperabas, revisa cuanto antes Administración, Actividad.',
      },
      newManager: {
        subject: '{{organisation}} tiene un nuevo gerente en Keystand',
        body: '{{name}} ({{email}}) ya es gerente de {{organisation}}.',
        footnote:
          'Si nadie lo ha decidido, elimina su cuenta y cierra la sesión de cualquier dispositivo perdido.',
      },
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
