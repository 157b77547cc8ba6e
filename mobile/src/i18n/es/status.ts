import type { Translation } from '@splitstep/shared/i18n/translation';
import type { status as english } from '../en/status';

export const status: Translation<typeof english> = {
  offline: 'Sin conexión',
  offlineSince: 'Sin conexión — última actualización: {{time}}',
  offlineSinceDay: 'Sin conexión — última actualización: {{time}}, {{date}}',
  reconnecting: 'Reconectando…',
  offlineTitle: 'No tienes conexión',
  offlineMessage: 'Se cargará en cuanto vuelvas a tener conexión.',
  notFoundTitle: 'No está disponible',
  notFoundMessage: 'Se ha eliminado o pertenece a otro club.',
  goHome: 'Ir a Inicio',
  unreachable: 'No se puede contactar con el servidor. Revisa tu conexión.',
  unexpected: 'No ha funcionado. Inténtalo de nuevo.',
};
