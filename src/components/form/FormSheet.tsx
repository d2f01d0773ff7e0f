import type { ReactNode } from 'react';
import { Button } from '../Button';
import { FOOTER, Sheet } from '../Sheet';
import { FormFailure } from './FormFailure';
import { confirmDiscard } from './useLeaveGuard';
import { useReloadGuard } from './useReloadGuard';
import type { FormStatus } from './useZodForm';

interface Props {
  title: string;
  saveLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** It closes the sheet itself, as the last step of saving. */
  form: FormStatus;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet. Every way out of it asks before losing what was typed. */
export function FormSheet({
  title,
  saveLabel = 'Save',
  cancelLabel = 'Cancel',
  destructive,
  form,
  onClose,
  children,
}: Props) {
  useReloadGuard(form.isDirty);
  async function dismiss() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={dismiss}
      footer={
        <>
          <Button variant="outlined" label={cancelLabel} onPress={dismiss} style={FOOTER.other} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={saveLabel}
            busy={form.isSubmitting}
            onPress={form.submit}
            style={FOOTER.main}
          />
        </>
      }
    >
      {children}
      <FormFailure form={form} />
    </Sheet>
  );
}
