import type { Translation } from '@splitstep/shared/i18n/translation';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  greeting: 'Hola, {{name}}',
  nextUp: 'Lo próximo · en {{duration}}',
  inProgress: 'En pista ahora',
  credit: '{{amount}} de saldo',
  alsoComingUp: 'Más adelante',
  nextOpenCourt: 'Próxima pista libre',
  playAgain: { title: 'Vuelve a jugar', usual: 'tu habitual', soonest: 'lo antes posible' },
};
