import { Notice } from '@/components/Notice';
import { WelcomeFrame } from '@/components/WelcomeFrame';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CodeEntryForm } from '../components/CodeEntryForm';
import { CodeRequestForm } from '../components/CodeRequestForm';
import { PasswordSignInForm } from '../components/PasswordSignInForm';
import { SignUpForm } from '../components/SignUpForm';
import { AfterIntroduction } from '../introduction/AfterIntroduction';
import type { SignInStep } from '../SignInStep';
import { useSessionState } from '../useSession';

const STEPS = {
  password: {
    Form: PasswordSignInForm,
    title: 'Sign in',
    subtitle: 'Every inquiry, from first call to keys.',
  },
  signUp: {
    Form: SignUpForm,
    title: 'Create your account',
    subtitle: 'Then start a team, or join one.',
  },
  askForCode: {
    Form: CodeRequestForm,
    title: 'Get a code by e-mail',
    subtitle: 'Six digits prove that the address is yours.',
  },
  enterCode: {
    Form: CodeEntryForm,
    title: 'Check your e-mail',
    subtitle: 'The code works once, for ten minutes.',
  },
};

/** Only an address inside the app, so that a link cannot send someone elsewhere after sign-in. */
const insideApp = (next: unknown) =>
  typeof next === 'string' && /^\/(?!sign-in)[a-z]/.test(next) ? next : '/';

export function SignInScreen() {
  const { next } = useLocalSearchParams();
  const { restored, account, notice } = useSessionState((session) => session);
  const [step, setStep] = useState<SignInStep>({ name: 'password', email: '' });
  if (!restored) return null;
  if (account) return <Redirect href={insideApp(next)} />;

  const { Form, ...heading } = STEPS[step.name];
  return (
    <AfterIntroduction>
      <WelcomeFrame {...heading}>
        {notice === 'expired' && (
          <Notice
            title="Please sign in again"
            detail="Changes that were not yet sent are kept, and will sync once you are back."
          />
        )}
        {notice === 'erased' && (
          <Notice title="Your account was deleted" detail="This device has been cleared." />
        )}
        <Form step={step} goTo={setStep} />
      </WelcomeFrame>
    </AfterIntroduction>
  );
}
