import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClinic } from '../../../../test/support/programs';
import { publishStandings } from '../standings';

const backend = await backendForFile();

const csv = (...rows) => ['participant,played,won,lost,points', ...rows].join('\n');

async function createLeague(kind = 'league') {
  const { club, clinic } = await createClinic(backend, { kind });
  const ana = await club.addMember();
  return {
    ana,
    publish: (...rows) => publishStandings(club.context(), 'clinic', csv(...rows)),
    table: async () =>
      (await ana.call('listStandings', { id: clinic.id })).items.map(
        ({ rank, participantName }) => `${rank} ${participantName}`,
      ),
  };
}

test('standings rank by points, then wins, share a rank when equal, and change live', async () => {
  const { ana, publish, table } = await createLeague();
  expect(await table()).toEqual([]);
  await publish('Gone,1,1,0,3');
  const { events } = await ana.watch();

  await publish(
    'Last,7,1,6,3',
    'Tied B,7,4,3,14',
    'Tied A,7,4,2,14',
    'More wins,7,5,2,14',
    'Top,7,3,0,15',
  );

  expect(await table()).toEqual(['1 Top', '2 More wins', '3 Tied B', '3 Tied A', '5 Last']);
  await expect
    .poll(() => events)
    .toContainEqual(expect.objectContaining({ topics: ['standings'] }));
});

test('a file with a bad row changes nothing', async () => {
  const { publish, table } = await createLeague();
  await publish('Glass Wall,7,6,1,18');

  await expect(publish('Lob City,7,5,2,15', 'Net Gains,7,x,2,15')).rejects.toMatchObject({
    details: { problems: 'Row 3: won must be a whole number, not "x".' },
  });
  expect(await table()).toEqual(['1 Glass Wall']);
});

test('only a league has standings', async () => {
  const { publish } = await createLeague('clinic');
  await expect(publish('Glass Wall,7,6,1,18')).rejects.toMatchObject({ code: 'not_a_league' });
});
