import * as z from 'zod';

/** An RFC 9457 problem. `code` is stable; `detail` and each `message` follow Accept-Language. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  code: z.string(),
  errors: z.array(z.object({ field: z.string(), code: z.string(), message: z.string() })),
});
export type ProblemBody = z.infer<typeof problemSchema>;

export type TextValues = Record<string, string | number>;

/** What is wrong with a field, as a text key and the values that its sentence needs. */
export interface FieldError {
  field: string;
  code: string;
  values?: TextValues;
}

const TEXT_KEY = /^\w+(\.\w+)+$/;

/** Turns a zod issue into a text key, so that the form and the server say the same thing. */
export function describeIssue(issue: z.core.$ZodIssue): FieldError {
  const field = issue.path.join('.');
  const generic = (name: string, values?: TextValues) => ({
    field,
    code: `common.invalid.${name}`,
    values,
  });
  if (TEXT_KEY.test(issue.message)) {
    const values = issue.code === 'custom' ? (issue.params as TextValues) : undefined;
    return { field, code: issue.message, values };
  }
  switch (issue.code) {
    case 'too_big':
      return generic(`${boundedKind(issue.origin)}Max`, { limit: Number(issue.maximum) });
    case 'too_small':
      return issue.origin !== 'number' && issue.minimum === 1
        ? generic('required')
        : generic(`${boundedKind(issue.origin)}Min`, { limit: Number(issue.minimum) });
    case 'invalid_value':
      return generic('choice', { choices: issue.values.join(', ') });
    case 'invalid_type':
      return generic('type', { expected: issue.expected });
    case 'invalid_format':
      return generic(issue.format === 'email' ? 'email' : 'format');
    case 'unrecognized_keys':
      return { ...generic('unknownField'), field: issue.keys.join(', ') };
    default:
      return generic('format');
  }
}

function boundedKind(origin: string) {
  if (origin === 'string') return 'length';
  return origin === 'array' ? 'count' : 'number';
}
