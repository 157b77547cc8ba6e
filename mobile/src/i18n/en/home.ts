export const home = {
  greeting: 'Hello, {{name}}',
  nextUp: 'Next up · in {{duration}}',
  inProgress: 'On court now',
  credit: '{{amount}} credit',
  alsoComingUp: 'Also coming up',
  playAgain: { title: 'Play again', usual: 'your usual', soonest: 'soonest' },
};
