export const signIn = {
  email: {
    title: 'Your court is three taps away',
    message: 'Book, bring friends and follow your club.',
    label: 'E-mail',
    placeholder: 'you@example.com',
    hint: "No password needed: we'll send you a code.",
    notValid: 'Enter an address like you@example.com.',
    send: 'Send code',
  },
  code: {
    overline: 'Almost there',
    title: 'Check your inbox',
    message: 'We sent a code to {{email}}.',
    label: '{{length}}-digit code',
    submit: 'Sign in',
    changeEmail: 'Change e-mail',
    resend: 'Resend code',
    resent: 'A new code is on its way.',
  },
  welcome: {
    overline: 'Welcome',
    title: "What's your name?",
    message: 'Friends at your club will find you by it.',
    otherAccount: 'Use another account',
  },
};
