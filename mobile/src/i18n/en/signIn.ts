export const signIn = {
  email: {
    title: 'Your court is three taps away',
    message: 'Book, bring your friends and keep up with your club.',
    label: 'E-mail',
    placeholder: 'you@example.com',
    hint: "New or returning, we'll send you a code. No password.",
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
