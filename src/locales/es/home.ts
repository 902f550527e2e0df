import type { home as en } from '../en/home';

export const home: typeof en = {
  title: 'Inicio',
  viewAs: 'Ver como',
  quickActions: 'Accesos rápidos',
  incomplete: 'Algo no se pudo cargar. Puede que tengas más pendientes.',
  greeting: {
    morning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Buenas noches',
  },
  nothingHint:
    'Aquí verás tus registros. Si estudias o trabajas en la universidad, pide tu rol a Registro Académico.',
  checkProfile: 'Ver mi perfil',
  goHome: 'Ir al inicio',
  noAccess: 'Esto no está disponible para ti',
  noAccessHint:
    'Puede que el enlace ya no sirva o que sea para un rol que no tienes.',
  crashed: 'Esta pantalla dejó de funcionar',
  crashedHint: 'Lo que ya guardaste está a salvo. Reintenta o vuelve atrás.',
};
