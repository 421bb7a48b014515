/** Field rules shared by forms and the server. Each issue message is an ErrorCode. */
import { z } from 'zod';
import { REPORT_REASONS } from '../documents/user';
import { foldText, isWithinLength } from '../text';
import { REPORT_NOTE_MAX_LENGTH } from './limits';

/** The same word in every language. */
export const DELETION_KEYWORD = 'DELETE';
const RAW_CONFIRMATION_MAX_LENGTH = 100;

export const reportStatementSchema = z.strictObject({
  reason: z.enum(REPORT_REASONS, 'reason_required'),
  note: z
    .string()
    .trim()
    .refine(note => isWithinLength(note, REPORT_NOTE_MAX_LENGTH), 'note_too_long'),
});

export type ReportStatement = z.output<typeof reportStatementSchema>;

export const deletionConfirmationSchema = z.strictObject({
  confirmation: z
    .string('confirmation_mismatch')
    .max(RAW_CONFIRMATION_MAX_LENGTH, { error: 'confirmation_mismatch', abort: true })
    .refine(text => foldText(text) === foldText(DELETION_KEYWORD), 'confirmation_mismatch'),
});
