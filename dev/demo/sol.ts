import { announce } from '../../server/services/announcements/announcements';
import { WEEKDAYS } from './calendar';
import type { DemoClub } from './demoClub';
import { addMember } from './demoMember';
import { MAYA, OTHER_PLAYERS } from './players';
import { seedRandomBookings } from './randomBookings';

/** Another time zone and currency, hours past midnight, and no shop. */
export const SOL_FILE = {
  slug: 'demo-sol',
  name: 'Club de Pádel Sol',
  timezone: 'Europe/Madrid',
  joinCode: 'DEMOSOL',
  contact: { address: 'Calle del Olivar 8, Madrid', email: 'hola@sol.example' },
  features: { lessons: true },
  policy: {
    currency: 'EUR',
    cancelHours: 12,
    refundPercentLate: 0,
    rescheduleHours: 12,
    maxAdvanceDays: 7,
    maxUpcomingBookings: 6,
  },
  hours: [
    { days: ['sun', 'mon', 'tue', 'wed', 'thu'], from: '09:00', to: '24:00' },
    { days: ['fri', 'sat'], from: '09:00', to: '01:30' },
  ],
  courts: ['Central', 'Olivo', 'Naranjo'].map((name) => ({
    key: name.toLowerCase(),
    name: `Pista ${name}`,
    sport: 'padel',
    capacity: 4,
    ratePerHour: 16,
    peak: [{ days: WEEKDAYS, from: '18:00', to: '22:30', ratePerHour: 22 }],
  })),
  coaches: [{ key: 'alvaro', name: 'Álvaro Ibáñez', sports: ['padel'], ratePerHour: 38 }],
};

export async function seedSol(club: DemoClub): Promise<void> {
  club.setClock(-30, '10:00');
  await addMember(club, MAYA);
  const others = await Promise.all(OTHER_PLAYERS.map((player) => addMember(club, player)));

  club.setClock(-1, '12:00');
  await seedRandomBookings(club, others, { dayCount: 3 });
  await announce(club.getContext(), {
    kind: 'news',
    title: 'Pádel nocturno',
    body: 'Viernes y sábados abrimos hasta la 1:30.',
  });
}
