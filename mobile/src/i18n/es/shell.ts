import type { Translation } from '@splitstep/shared/i18n/translation';
import type { shell as english } from '../en/shell';

export const shell: Translation<typeof english> = {
  tabs: {
    index: 'Inicio',
    book: 'Reservar',
    programs: 'Programas',
    shop: 'Tienda',
    me: 'Yo',
  },
  notFound: {
    title: 'Esa se fue fuera',
    message: 'Este enlace no lleva a ninguna parte de Splitstep.',
    action: 'Volver a la app',
  },
};
