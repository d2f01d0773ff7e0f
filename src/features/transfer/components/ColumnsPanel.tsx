import { RowGroup } from '@/components/Row';
import { optionsFrom, plainOptions } from '@/utils/options';
import { slotLabel, slotsOf } from '@domain/transfer/slots';
import type { Review } from '../hooks/useImport';
import { ChoiceRow } from './ChoiceRow';
import { FillIns } from './FillIns';

const CHARSETS = optionsFrom({
  'UTF-8': 'UTF-8',
  'UTF-16LE': 'UTF-16',
  'windows-1252': 'Western',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  macintosh: 'Mac Roman',
  Shift_JIS: 'Japanese',
  'EUC-KR': 'Korean',
  GB18030: 'Simplified Chinese',
  Big5: 'Traditional Chinese',
});

export function ColumnsPanel(review: Review) {
  const { kind, preview, choices, choose } = review;
  const { columns, charset, sheet, sheets = [] } = preview;
  const slots = slotsOf(kind).map((value) => ({ value, label: slotLabel(kind, value) }));
  return (
    <>
      <RowGroup title="What each column holds">
        {sheet !== undefined && sheets.length > 1 && (
          <ChoiceRow
            title="Sheet"
            detail={`One of ${sheets.length} is imported at a time`}
            options={plainOptions(sheets)}
            chosen={choices.sheet ?? sheet}
            onChoose={(name) => choose({ sheet: name, columns: {} })}
          />
        )}
        {columns.map(({ index, header, examples, slot }) => (
          <ChoiceRow
            key={index}
            title={header}
            detail={examples.join(' · ')}
            options={slots}
            chosen={choices.columns?.[index] ?? slot}
            onChoose={(chosen) => choose({ columns: { ...choices.columns, [index]: chosen } })}
          />
        ))}
      </RowGroup>
      <FillIns {...review} />
      {charset !== undefined && (
        <RowGroup title="If accents look wrong">
          <ChoiceRow
            title="Character set"
            options={CHARSETS}
            chosen={choices.charset ?? charset}
            onChoose={(name) => choose({ charset: name })}
          />
        </RowGroup>
      )}
    </>
  );
}
