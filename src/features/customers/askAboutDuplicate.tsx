import { Button } from '@/components/Button';
import { openSheet } from '@/components/overlays';
import { FOOTER, Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { RecordView } from '@/sync/SyncState';
import { isLive } from '@domain/records';
import { router } from 'expo-router';
import { CustomerRow } from './components/CustomerRow';

/**
 * If a customer already has one of these phones, asks what to do. Gives that customer if they are
 * to be used, nothing if saving should go ahead, and otherwise `undecided`.
 */
export async function askAboutDuplicate(
  records: RecordView,
  phones: readonly string[],
  { mayUse = false, onDifferent }: { mayUse?: boolean; onDifferent(existingId: string): void },
) {
  const existing = phones
    .flatMap((phone) => records.where('customer', 'phones', phone))
    .find(isLive);
  if (!existing) return undefined;

  const answer = await openSheet<'use' | 'open' | 'different'>((close) => (
    <Sheet
      title="Customer exists — open?"
      onClose={close}
      footer={
        <>
          <Button
            variant="outlined"
            label="Different person"
            onPress={() => close('different')}
            style={FOOTER.other}
          />
          <Button
            variant={mayUse ? 'outlined' : 'primary'}
            label="Open"
            onPress={() => close('open')}
            style={FOOTER.other}
          />
          {mayUse && (
            <Button label="Use this customer" onPress={() => close('use')} style={FOOTER.main} />
          )}
        </>
      }
    >
      <Text ink="supporting">This phone number already belongs to:</Text>
      <CustomerRow customer={existing} />
    </Sheet>
  ));

  if (answer === 'open') router.push(`/customers/${existing.id}`);
  if (answer === 'different') return void onDifferent(existing.id);
  return answer === 'use' ? existing : 'undecided';
}
