import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Inline } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { toast } from '@/components/toast';
import { openAppointmentSheet } from '@/features/appointments/openAppointmentSheet';
import { useSave } from '@/sync/hooks';
import type { Match } from '@domain/listings/matching';
import { edits } from '@domain/sync/edits';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const VERDICT_LOOK = {
  met: { icon: 'checkmark', tone: 'green' },
  near: { icon: 'trending-up', tone: 'yellow' },
  unknown: { icon: 'help', tone: 'grey' },
} as const;

/** One side of a match, with why it fits and what to do about it. */
export function MatchCard({
  match: { request, listing, reasons },
  children,
}: {
  match: Match;
  children: ReactNode;
}) {
  const save = useSave();
  const isLinked = request.listingId === listing.id;
  const linkTo = (listingId: string | null) =>
    save(edits.update('request', request.id, { listingId }));

  async function toggleLink() {
    await linkTo(isLinked ? null : listing.id);
    toast.success(isLinked ? 'Listing unlinked' : 'Listing linked', {
      action: { label: 'Undo', onPress: () => linkTo(request.listingId) },
    });
  }

  return (
    <Card role="article" style={styles.card}>
      {children}
      <Inline wrap gap={6} style={styles.reasons}>
        {reasons.map(({ text, verdict }) => (
          <Pill key={text} label={text} {...VERDICT_LOOK[verdict]} />
        ))}
      </Inline>
      <Divider />
      <Inline wrap gap={0}>
        <Button
          variant="quiet"
          icon={isLinked ? 'unlink' : 'link'}
          label={isLinked ? 'Unlink' : 'Link'}
          onPress={toggleLink}
          style={styles.action}
        />
        <Button
          variant="quiet"
          icon="calendar"
          label="Book viewing"
          onPress={() => openAppointmentSheet({ requestId: request.id, listingId: listing.id })}
          style={styles.action}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 6, paddingBottom: 2 },
  reasons: { paddingBottom: 10 },
  action: { flexGrow: 1 },
});
