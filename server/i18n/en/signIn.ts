export const signIn = {
  subject: '{{code}} is your Splitstep code',
  text: "Your Splitstep sign-in code is {{code}}. It works for {{minutes}} minutes.\n\nIf you didn't ask for it, you can ignore this message.",
};
