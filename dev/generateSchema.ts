// Rewrites server/database/schema.ts from the migrations.
import { Cli } from 'kysely-codegen';
import { connectionOptions } from '../server/database/connection';
import { migrate } from '../server/database/migrate';
import { createScratchDatabase } from '../test/support/scratchDatabase';

const json = (type: string) => `ColumnType<${type}, string, string>`;

const columns = {
  'bookings.terms': json('Terms'),
  'clubs.contact': json("Club['contact']"),
  'clubs.features': json('Features'),
  'clubs.hours': json('WeeklyRange[]'),
  'clubs.policy': json('Policy'),
  'coaches.hours': 'ColumnType<WeeklyRange[] | null, string | null, string | null>',
  'coaches.sports': 'Sport[]',
  'courts.peak': json("Court['peak']"),
  'enrollments.terms': json('Terms'),
  'notifications.notice': json('Notice'),
  'orders.lines': json("Order['lines']"),
  'plans.includes': 'BookingType[]',
  'programs.weekly': json('WeeklyRange[]'),
  'subscriptions.includes': 'BookingType[]',
};

const contractTypes = [
  'Club',
  'Court',
  'Features',
  'Notice',
  'Order',
  'Policy',
  'Terms',
  'WeeklyRange',
];

const database = await createScratchDatabase();
try {
  await migrate(database.url);
  await new Cli().generate({
    url: connectionOptions(database.url).connectionString,
    dialect: 'postgres',
    outFile: 'server/database/schema.ts',
    excludePattern: 'migrations',
    camelCase: true,
    // As server/database/connection.ts parses them.
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number' },
    overrides: { columns },
    customImports: Object.fromEntries(
      contractTypes.map((name) => [name, '@splitstep/shared/api/types']),
    ),
  });
} finally {
  await database.drop();
}
