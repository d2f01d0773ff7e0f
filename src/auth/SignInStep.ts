export interface SignInStep {
  name: 'password' | 'signUp' | 'askForCode' | 'enterCode';
  /** Carried from step to step, so that it is typed once. */
  email: string;
  replacesPassword?: boolean;
}

export interface StepProps {
  step: SignInStep;
  goTo(step: SignInStep): void;
}
