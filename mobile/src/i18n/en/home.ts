export const home = {
  greeting: 'Hello, {{name}}',
  nextUp: 'Next up · in {{duration}}',
  inProgress: 'On court now',
  credit: '{{amount}} credit',
  alsoComingUp: 'Also coming up',
  nextOpenCourt: 'Next open court',
  playAgain: { title: 'Play again', usual: 'your usual', soonest: 'soonest' },
};
