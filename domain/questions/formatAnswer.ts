import type { QuestionType } from '../records/questionSet';

export function formatAnswer(type: QuestionType, value: string) {
  if (value === '') return value;
  if (type === 'yes_no') return value === 'yes' ? 'Yes' : 'No';
  // Smaller numbers may be years.
  return type === 'number' && Number(value) >= 10_000 ? Number(value).toLocaleString() : value;
}
