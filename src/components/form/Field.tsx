import type { ReactNode } from 'react';
import { Column } from '../layout';
import { Text } from '../Text';

interface Props {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, required, hint, error, children }: Props) {
  return (
    <Column gap={6}>
      <Text variant="label" aria-hidden>
        {label}
        {required && (
          <Text variant="label" ink="red">
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text variant="secondary" ink="red" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="secondary" ink="supporting">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
