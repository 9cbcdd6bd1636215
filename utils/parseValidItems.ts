import {z} from 'zod';

import {logger} from 'logging/logger';

/** Logs and omits the items that do not match `itemSchema`, so that one of them does not make the others unreadable. */
export const parseValidItems = <Item>(itemSchema: z.ZodType<Item>, items: unknown[]): Item[] =>
  items.flatMap(item => {
    const result = itemSchema.safeParse(item);
    if (!result.success) {
      logger.warn(`Ignoring an invalid item: ${z.prettifyError(result.error)}`);
    }
    return result.success ? [result.data] : [];
  });
