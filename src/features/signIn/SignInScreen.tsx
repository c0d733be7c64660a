import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [typedEmail, setTypedEmail] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);

  if (sentTo) return <CodeStep email={sentTo} onChangeEmail={() => setSentTo(null)} />;
  return <EmailStep email={typedEmail} onType={setTypedEmail} onSent={setSentTo} />;
}
