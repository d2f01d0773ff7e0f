import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { Text } from '@/components/Text';
import { REQUEST_FIELD_LABELS as LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { formatMoney } from '@domain/text/formatMoney';
import { openClosingSheet } from './ClosingSheet';

/** What a won request closed for. Other requests have no such card. */
export function ClosingCard({ request }: { request: CustomerRequest }) {
  const { status, closingPrice, commission, currency } = request;
  if (status !== 'won') return null;
  const isRecorded = closingPrice !== null || commission !== null;
  const money = (amount: number | null) => amount !== null && formatMoney(amount, currency);
  return (
    <Card
      title="Closing"
      action={
        <Button
          variant="quiet"
          label={isRecorded ? 'Edit amounts' : 'Add amounts'}
          onPress={() => openClosingSheet(request)}
        />
      }
    >
      {isRecorded ? (
        <Facts
          facts={[
            [LABELS.closingPrice, money(closingPrice)],
            [LABELS.commission, money(commission)],
          ]}
        />
      ) : (
        <Text ink="supporting">
          With the price and commission, reports can show which sources and campaigns pay.
        </Text>
      )}
    </Card>
  );
}
