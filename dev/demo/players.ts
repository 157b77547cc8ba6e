import { fold } from '../../server/services/clubFile/fields';

export interface DemoPlayer {
  name: string;
  email: string;
}

export const MAYA = { name: 'Maya Chen', email: 'maya@demo.test' };
export const JO = { name: 'Jo Okafor', email: 'jo@demo.test' };
export const AMIR = { name: 'Amir Rahimi', email: 'amir@demo.test' };

export const DEMO_LOGINS = [
  {
    ...MAYA,
    description:
      'Two clubs, bookings, credit, a pack, a membership, an invite and a waitlist offer.',
  },
  {
    ...AMIR,
    description: "Maya's friend, who owes a share of their next game. For a second browser.",
  },
];

const OTHER_NAMES = [
  'Lucía Fernández',
  'Noah Lindqvist',
  'Priya Raman',
  'Marcus Bell',
  'Hana Sato',
  'Theo Marchetti',
  'Zoë Adler',
  'Kwame Mensah',
  'Elena Petrova',
  'Sam Whitaker',
  'Camille Roux',
  'Diego Salas',
  'Nora Haddad',
  'Owen Gallagher',
  'Mei Lin',
  'Rafael Costa',
  'Tess Vandermeer',
  'Idris Bello',
  'Grace Park',
  'Felix Braun',
  'Aisha Karim',
  'Ben Novak',
  'Carmen Ortiz',
  'Liam Doyle',
  'Yara Nasser',
  'Pete Kowalski',
  'Ingrid Moe',
  'Andre Baptiste',
  'Ruth Levin',
  'Kenji Mori',
];

export const OTHER_PLAYERS: DemoPlayer[] = OTHER_NAMES.map((name) => ({
  name,
  email: `${fold(name).replace(' ', '.')}@demo.test`,
}));
