import { MIN_PASSWORD_LENGTH } from '@aulario/contract';
import type { accounts as en } from '../en/accounts';

export const accounts: typeof en = {
  email: 'Correo electrónico',
  sendCode: 'Envíame un código',
  usePassword: 'Usar mi contraseña',
  useCode: 'Usar un código',
  forgot: 'Olvidé mi contraseña',
  firstTime: '¿Es tu primera vez? Entra con un código para inscribirte.',
  resetHint: 'Con el código podrás elegir una contraseña nueva.',
  signIn: 'Entrar',
  signOut: 'Cerrar sesión',
  expired: 'Tu sesión terminó. Entra de nuevo para continuar.',
  profile: 'Perfil',
  language: 'Idioma',
  languages: {
    es: 'Español',
    en: 'English',
  },
  mailNotices: 'Avisos por correo',
  mailNoticesHint:
    'Decisiones y vencimientos. Siempre llegan a tu bandeja en la app.',
  code: {
    label: 'Código',
    sent: 'Enviamos un código de 6 dígitos a {{email}}. Sirve durante {{minutes}} minutos.',
    resend: 'Enviar otro código',
    resent: 'Va en camino un código nuevo',
    otherEmail: 'Usar otro correo',
  },
  name: {
    ask: 'Te damos la bienvenida. ¿Cómo te llamas?',
    label: 'Nombre completo',
    hint: 'Como aparece en tu documento de identidad.',
    change: 'Cambiar mi nombre',
    saved: 'Nombre guardado',
  },
  password: {
    title: 'Contraseña',
    set: 'Crear una contraseña',
    change: 'Cambiar mi contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    hint: `Al menos ${MIN_PASSWORD_LENGTH} caracteres. Una frase corta funciona bien.`,
    setHint: 'Con una contraseña puedes entrar sin esperar un código.',
    changeHint:
      'Al cambiarla se cierra la sesión en tus otros dispositivos. Si no la recuerdas, cierra sesión y elige «Olvidé mi contraseña».',
    saved: 'Contraseña guardada',
  },
  devices: {
    title: 'Sesiones abiertas',
    unnamed: 'Dispositivo sin nombre',
    current: 'Este dispositivo',
    since: 'Inicio: {{when}}',
    lastSeen: 'Última actividad: {{when}}',
    end: 'Cerrar esta sesión',
    ended: 'Sesión cerrada',
  },
};
