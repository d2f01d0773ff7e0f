import { Button } from '@/components/Button';
import { Card, Inset } from '@/components/Card';
import { Columns } from '@/components/layout';
import { Text } from '@/components/Text';
import { StyleSheet } from 'react-native';
import { useInvite } from '../hooks/useInvite';

export function InviteCard({ code }: { code: string }) {
  const { copy, share, replace } = useInvite(code);
  return (
    <Card
      title="Invite code"
      action={<Button variant="quiet" icon="refresh" label="Replace" onPress={replace} />}
    >
      <Inset>
        <Text variant="banner" selectable style={styles.code}>
          {code}
        </Text>
      </Inset>
      <Text variant="secondary" ink="supporting">
        Whoever enters it joins as an agent and sees your customers and listings.
      </Text>
      <Columns minWidth={110}>
        <Button variant="outlined" icon="copy" label="Copy" onPress={copy} />
        <Button icon="share-social" label="Share" onPress={share} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { textAlign: 'center', letterSpacing: 4 } });
