import {insertRow, jsonColumnSchema} from 'database/rows';
import {Card, cardSchema} from 'domain/card';
import {SqlExecutor} from 'services/Database';

const rowsSchema = cardSchema.extend({options: jsonColumnSchema.pipe(cardSchema.shape.options)}).array();

export const listCards = async (executor: SqlExecutor, dashboardId: string): Promise<Card[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM card WHERE dashboardId = ? ORDER BY "order"', [dashboardId]));

export const insertCards = async (transaction: SqlExecutor, cards: Card[]): Promise<void> => {
  for (const card of cards) {
    await insertRow(transaction, 'card', {...card, options: JSON.stringify(card.options)});
  }
};
