import { findOwnStanding } from '../findOwnStanding';

test.each([
  [['Jo Okafor', 'MAYA CHEN'], 'MAYA CHEN'],
  [['Glass Wall', 'Chen / Okafor'], 'Chen / Okafor'],
  [['Li Chen', 'Cheng / Okafor'], undefined],
  [['Chen / Okafor', 'Chen / Ruiz'], undefined],
])("among %j, Maya Chen's row is %s", (names, expected) => {
  const standings = names.map((participantName) => ({ participantName }));

  expect(findOwnStanding(standings, 'Maya Chen')?.participantName).toBe(expected);
});
