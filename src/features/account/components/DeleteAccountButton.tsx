import { Button } from '@/components/Button';
import { openSheet } from '@/components/overlays';
import { DeleteMyDataSheet } from './DeleteMyDataSheet';

const OUTCOME = 'Your account is erased, with what you wrote in any team you have been in.';

/** For someone with no team, who has no Settings to find it in. */
export function DeleteAccountButton() {
  return (
    <Button
      variant="quiet"
      label="Delete my data"
      onPress={() => openSheet((close) => <DeleteMyDataSheet outcome={OUTCOME} onClose={close} />)}
    />
  );
}
