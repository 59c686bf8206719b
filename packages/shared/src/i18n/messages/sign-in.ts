import { defineMessages } from '../define-messages';

export const signIn = defineMessages({
  en: {
    title: 'Sign in',
    tagline: 'Valet operations',
    email: 'E-mail',
    emailExample: 'name@company.com',
    emailHint: 'We’ll e-mail you a one-time code.',
    sendCode: 'Send code',
    codeTitle: 'Check your e-mail',
    codeHint: 'If {{email}} has an account, a 6-digit code is on its way. It works for 10 minutes.',
    code: 'Code',
    changeEmail: 'Change e-mail',
    resend: 'Send again',
    resent: 'A new code is on its way',
  },
  es: {
    title: 'Iniciar sesión',
    tagline: 'Servicio de valet',
    email: 'Correo',
    emailExample: 'nombre@empresa.com',
    emailHint: 'Te enviaremos un código de un solo uso.',
    sendCode: 'Enviar código',
    codeTitle: 'Revisa tu correo',
    codeHint: 'Si {{email}} tiene una cuenta, recibirá un código de 6 dígitos. Vale durante 10 minutos.',
    code: 'Código',
    changeEmail: 'Cambiar correo',
    resend: 'Reenviar',
    resent: 'Va en camino un código nuevo',
  },
});
