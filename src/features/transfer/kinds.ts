import type { IconName } from '@/components/Icon';
import type { TransferKind } from '@domain/transfer/slots';

interface KindLook {
  label: string;
  icon: IconName;
  path: string;
  files: string;
}

export const KINDS: Record<TransferKind, KindLook> = {
  customer: {
    label: 'Customers',
    icon: 'people',
    path: '/customers',
    files:
      'An Excel, CSV or vCard file. Exports from Google Contacts, Outlook and your phone work as they are.',
  },
  listing: {
    label: 'Listings',
    icon: 'business',
    path: '/listings',
    files: 'An Excel or CSV file with a row for each property. Only a price is needed.',
  },
  request: {
    label: 'Requests',
    icon: 'file-tray-full',
    path: '/requests',
    files:
      'An Excel or CSV file with a row for each request. Customers you do not have yet are added too.',
  },
};
