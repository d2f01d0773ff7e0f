import { haptics } from '@/services/haptics';
import { Button } from './Button';
import { openSheet } from './overlays';
import { FOOTER, Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export async function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
}: Question) {
  if (destructive) haptics.warning();
  const answer = await openSheet<true>((close) => (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <>
          <Button variant="outlined" label={cancelLabel} onPress={close} style={FOOTER.other} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
            style={FOOTER.main}
          />
        </>
      }
    >
      <Text ink="supporting">{message}</Text>
    </Sheet>
  ));
  return answer === true;
}
