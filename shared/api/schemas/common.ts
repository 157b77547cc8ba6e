import { z } from 'zod';
import { errorStatus, type ErrorCode } from '../errors';
import { BOOKING_TYPES, LANGUAGES, MAX_AMOUNT, MAX_SEARCH_LENGTH, SPORTS } from '../values';

export const id = z.uuid().toLowerCase();

/** Rewritten in UTC with milliseconds, so that instants compare as strings. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => value.startsWith('20'), 'Year out of range')
  .overwrite((value) => new Date(value).toISOString());

/** A calendar day in the club's zone. In every zone, each of its times is a valid `instant`. */
export const localDate = z.iso
  .date()
  .refine((value) => value >= '2001-01-01' && value <= '2098-12-31', 'Year out of range');

/** Minor units of the club's currency. */
export const amount = z.int().min(0).max(MAX_AMOUNT);

/** One line of a person's text. PostgreSQL stores neither NUL nor half a surrogate pair. */
export const line = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Control characters are not allowed');

export const language = z.enum(LANGUAGES);
export const sport = z.enum(SPORTS);
export const bookingType = z.enum(BOOKING_TYPES);

export const nothing = z.object({});
export const searchQuery = z.object({ q: line(MAX_SEARCH_LENGTH).optional() });

/** The cursor is the id of the last item seen. */
export const pageQuery = z.object({ cursor: id.optional() });

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: id.optional() });

/** All that one member learns of another. */
export const member = z.object({ id, name: z.string() });

export const errorReply = z.object({
  error: z.object({
    code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});

export type Language = z.infer<typeof language>;
export type Sport = z.infer<typeof sport>;
export type BookingType = z.infer<typeof bookingType>;
export type Member = z.infer<typeof member>;
export type ErrorReply = z.infer<typeof errorReply>;
