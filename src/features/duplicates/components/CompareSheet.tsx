import { Button } from '@/components/Button';
import { Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { FOOTER, Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast';
import { haptics } from '@/services/haptics';
import { useMe, useSave } from '@/sync/hooks';
import type { LikelyPair } from '@domain/duplicates/findDuplicates';
import { mayMerge } from '@domain/duplicates/followMerges';
import { edits } from '@domain/sync/edits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Comparison } from './Comparison';
import { SurvivorChoice } from './SurvivorChoice';

export function CompareSheet({ pair, onClose }: { pair: LikelyPair; onClose(): void }) {
  const { older, newer } = pair;
  const save = useSave();
  const canMerge = mayMerge(useMe(), [older, newer]);
  const [survivor, setSurvivor] = useState(older);

  async function merge() {
    const other = survivor === older ? newer : older;
    await save(edits.update('customer', other.id, { mergedIntoId: survivor.id }));
    haptics.success();
    toast.success(`Merged into ${survivor.name}`);
    onClose();
  }

  async function tellApart() {
    const mark = { distinctFrom: [older.id] };
    await save(edits.add('customer', newer.id, mark));
    toast.info('Marked as different people', {
      action: { label: 'Undo', onPress: () => save(edits.remove('customer', newer.id, mark)) },
    });
    onClose();
  }

  return (
    <Sheet
      title="Same person?"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outlined"
            label="Different people"
            onPress={tellApart}
            style={FOOTER.other}
          />
          <Button label="Merge" disabled={!canMerge} onPress={merge} style={FOOTER.main} />
        </>
      }
    >
      <Inline role="radiogroup" aria-label="Customer to keep" style={styles.choices}>
        {[older, newer].map((customer) => (
          <SurvivorChoice
            key={customer.id}
            name={customer.name}
            chosen={customer === survivor}
            onPress={() => setSurvivor(customer)}
          />
        ))}
      </Inline>
      <Comparison pair={pair} />
      {canMerge ? (
        <Notice
          icon="git-merge"
          title={`${survivor.name} gets every phone, tag, note and request`}
          detail="Colleagues’ requests move too, and the other name and e-mail go into a note. A merge cannot be undone."
        />
      ) : (
        <Notice
          tone="yellow"
          icon="lock-closed"
          title="Only a lead, or the owner of both, can merge them"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { alignItems: 'stretch' } });
