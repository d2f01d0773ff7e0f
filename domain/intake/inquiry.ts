import { z } from 'zod';
import { id, optionalEmail, personName, text } from '../fields';
import { LIMITS } from '../limits';
import { TRANSACTION_TYPES } from '../records/property';
import { requestFields } from '../records/request';
import { SOURCE_KINDS } from '../records/source';
import { typedPhone } from '../text/typedFields';

// Leaves room in the request's description for the sender's details.
export const MAX_MESSAGE = LIMITS.longText - 1000;

const blankAsAbsent = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => value || undefined, schema);

/** What a stranger sends. A wrong source or campaign is the link's fault, and costs no inquiry. */
export const inquirySchema = (country: string) =>
  z
    .object({
      name: personName,
      phone: blankAsAbsent(text(LIMITS.tag).default('')).pipe(typedPhone(country)),
      email: optionalEmail,
      transactionType: blankAsAbsent(
        z.enum(TRANSACTION_TYPES, 'Choose sale, rental or other').default('other'),
      ),
      side: blankAsAbsent(requestFields.side),
      description: blankAsAbsent(text(MAX_MESSAGE).default('')),
      source: z.enum(SOURCE_KINDS).optional().catch(undefined),
      campaignId: id.optional().catch(undefined),
    })
    .refine(({ phone, email }) => phone ?? email, {
      path: ['phone'],
      error: 'Give a phone number or an e-mail address',
    });

export type Inquiry = z.infer<ReturnType<typeof inquirySchema>>;

export const inquiryFormPath = (key: string, campaignId?: string) =>
  `/inquiry/${key}${campaignId ? `?campaignId=${campaignId}` : ''}`;
