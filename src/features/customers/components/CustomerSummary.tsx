import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { formatPhone } from '@domain/text/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ContactActions, type ContactActionsProps } from './ContactActions';

interface Props extends ContactActionsProps {
  /** Pills. */
  children: ReactNode;
}

/** The card that heads a customer's page and each of their requests. */
export function CustomerSummary({ customer, requests, action, children }: Props) {
  const isCramped = useIsCramped();
  const { name, phones, email } = customer;
  return (
    <Card role="region" aria-label="Summary">
      <Inline gap={14}>
        {!isCramped && <Avatar name={name} size={54} />}
        <Column gap={1} grow>
          <Text variant="heading" level={2}>
            {name}
          </Text>
          {[...phones.map(formatPhone), ...(email ? [email] : [])].map((line) => (
            <Text key={line} ink="supporting" selectable>
              {line}
            </Text>
          ))}
        </Column>
      </Inline>
      <Inline wrap style={styles.pills}>
        {children}
      </Inline>
      <ContactActions customer={customer} requests={requests} action={action} />
    </Card>
  );
}

const styles = StyleSheet.create({ pills: { rowGap: 4 } });
