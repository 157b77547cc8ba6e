import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<string>();
  return sentTo ? (
    <CodeStep email={sentTo} onChangeEmail={() => setSentTo(undefined)} />
  ) : (
    <EmailStep value={email} onChange={setEmail} onSent={setSentTo} />
  );
}
