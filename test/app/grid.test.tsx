import { addMinutes } from '@splitstep/shared/utils/instant';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DayGrid } from '../../mobile/src/features/grid/DayGrid';
import { elapse, preparePhone } from './support/phone';
import { accountOf, clubNamed, scriptServer } from './support/scriptedServer';

jest.useFakeTimers();

const club = { ...clubNamed('harbor'), policy: { currency: 'USD', maxAdvanceDays: 14 } };

/** One court, open at 10:00 and 10:30 in New York. */
const buildAvailability = (date) => ({
  date,
  starts: [`${date}T15:00:00.000Z`, `${date}T15:30:00.000Z`],
  slotCount: 2,
  courts: [{ id: 'court', name: 'Padel 1', covers: [], rates: [4000, 4000] }],
  coachId: null,
  taken: { court: '..' },
});

const querySlot = (time) => screen.queryByRole('button', { name: `Padel 1, ${time}, Open, $20` });

async function renderGrid(getAvailability = ({ request }) => buildAvailability(request.date)) {
  const server = scriptServer({ listMyClubs: () => ({ items: [club] }), getAvailability });
  const { wrapper } = await preparePhone(accountOf('ana'));
  const onSelectCell = jest.fn();
  const createGrid = (date) => (
    <DayGrid date={date} sport="padel" type="court" onSelectCell={onSelectCell} />
  );
  render(createGrid('2027-03-02'), { wrapper });
  await waitFor(() => expect(server.callsTo('getAvailability')).toHaveLength(1));
  await elapse();

  async function showDate(date) {
    screen.rerender(createGrid(date));
    await elapse();
  }

  async function emitBooking(start) {
    const change = { resourceIds: ['court'], start, end: addMinutes(start, 30), kind: 'booking' };
    act(() => server.sockets.at(-1).emit({ type: 'slots', clubId: club.id, changes: [change] }));
    await elapse();
  }

  return { server, onSelectCell, showDate, emitBooking };
}

it('patches a cached date that is not on screen, without a request', async () => {
  const { server, showDate, emitBooking } = await renderGrid();
  await showDate('2027-03-03');

  await emitBooking('2027-03-02T15:00:00.000Z');
  await showDate('2027-03-02');

  expect(screen.getByLabelText('Padel 1, 10:00–10:30 AM, Booked')).toBeOnTheScreen();
  expect(server.callsTo('getAvailability')).toHaveLength(2);
});

it('applies a slot event that arrives before an older response', async () => {
  let resolveResponse;
  const { emitBooking } = await renderGrid(
    () => new Promise((resolve) => (resolveResponse = resolve)),
  );

  await emitBooking('2027-03-02T15:00:00.000Z');
  resolveResponse(buildAvailability('2027-03-02'));
  await elapse();

  expect(screen.getByLabelText('Padel 1, 10:00–10:30 AM, Booked')).toBeOnTheScreen();
});

it('re-renders only the row that a slot event changes', async () => {
  const { emitBooking } = await renderGrid();
  // A host element gets a new props object each time its row renders.
  const getRowProps = (time) => screen.getByText(time, { includeHiddenElements: true }).props;
  const changedRowProps = getRowProps('10 AM');
  const unchangedRowProps = getRowProps('10:30');

  await emitBooking('2027-03-02T15:00:00.000Z');

  expect(getRowProps('10 AM')).not.toBe(changedRowProps);
  expect(getRowProps('10:30')).toBe(unchangedRowProps);
});

it('selects the start on the current date after a date change', async () => {
  const { onSelectCell, showDate } = await renderGrid();
  await showDate('2027-03-03');
  await showDate('2027-03-02');

  fireEvent.press(querySlot('10:00 AM'));

  expect(onSelectCell).toHaveBeenCalledWith('court', '2027-03-02T15:00:00.000Z');
});
