import type { MenuAction } from '@/components/ActionMenu';
import { saveFile } from '@/services/saveFile';
import type { Actor } from '@domain/access';
import type { Customer } from '@domain/records/customer';
import { mayExport, MIME_TYPES } from '@domain/transfer/exports';
import { toVCard } from '@domain/transfer/toVCard';

export const vCardAction = (me: Actor, customer: Customer): MenuAction | false =>
  mayExport(me, customer) && {
    label: 'Export as vCard',
    icon: 'id-card',
    onPress: () =>
      saveFile({
        name: `${customer.name}.vcf`,
        mimeType: MIME_TYPES.vcf,
        content: toVCard(customer),
      }),
  };
