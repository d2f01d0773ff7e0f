import { SingleChoice } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { SwitchRow } from '@/components/Row';
import { optionsFrom } from '@/utils/options';
import { TRANSACTION_LABELS } from '@domain/labels';
import { countOf } from '@domain/text/plural';
import moment from 'moment';
import type { Review } from '../hooks/useImport';

const lacksTransactionType = ({ kind, preview }: Review) =>
  kind !== 'customer' && !preview.columns.some(({ slot }) => slot === 'transactionType');

export const isAwaitingAnswer = (review: Review) =>
  (lacksTransactionType(review) && !review.choices.values?.transactionType) ||
  (review.preview.openDate !== undefined && !review.choices.dateOrder);

/** What the file leaves open, and only the user can say. */
export function ImportQuestions(review: Review) {
  const { kind, choices, choose } = review;
  const { openDate, counts } = review.preview;
  const readAs = (format: string) => moment(openDate, format).format('D MMMM YYYY');
  return (
    <>
      {lacksTransactionType(review) && (
        <Field required label="The file does not say: are these sales or rentals?">
          <SingleChoice
            label="Are these sales or rentals?"
            options={optionsFrom<string>(TRANSACTION_LABELS)}
            value={choices.values?.transactionType}
            onChange={(transactionType) =>
              choose({ values: { ...choices.values, transactionType } })
            }
          />
        </Field>
      )}
      {openDate !== undefined && (
        <Field required label={`Which day is ${openDate}?`}>
          <SingleChoice
            label={`Which day is ${openDate}?`}
            options={optionsFrom({ dayFirst: readAs('D M YYYY'), monthFirst: readAs('M D YYYY') })}
            value={choices.dateOrder}
            onChange={(dateOrder) => choose({ dateOrder })}
          />
        </Field>
      )}
      {kind === 'customer' && (counts.duplicates > 0 || choices.skipDuplicates !== undefined) && (
        <SwitchRow
          title="Skip likely duplicates"
          detail={
            counts.duplicates > 0
              ? `${countOf(counts.duplicates, 'row has', 'rows have')} another customer’s phone or e-mail. Import them to compare and merge afterwards.`
              : 'Rows with another customer’s phone or e-mail count as already here.'
          }
          value={choices.skipDuplicates ?? false}
          onChange={(skipDuplicates) => choose({ skipDuplicates })}
        />
      )}
    </>
  );
}
