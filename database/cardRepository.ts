import {insertRow, jsonColumnSchema} from 'database/rows';
import {Card, cardSchema} from 'domain/card';
import {CardDraft} from 'domain/dashboard';
import {SqlExecutor} from 'services/Database';

// Corrupt options count as the defaults, so that the dashboard still opens.
const rowsSchema = cardSchema.extend({options: jsonColumnSchema.pipe(cardSchema.shape.options).catch({})}).array();

export const listCards = async (executor: SqlExecutor, dashboardId: string): Promise<Card[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM card WHERE dashboardId = ? ORDER BY "order"', [dashboardId]));

export const listAllCards = async (executor: SqlExecutor): Promise<Card[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM card ORDER BY dashboardId, "order"'));

export const insertCards = async (transaction: SqlExecutor, cards: Card[]): Promise<void> => {
  for (const card of cards) {
    await insertRow(transaction, 'card', {...card, options: JSON.stringify(card.options)});
  }
};

export const replaceCards = async (transaction: SqlExecutor, dashboardId: string, drafts: CardDraft[]): Promise<void> => {
  await transaction.runStatement('DELETE FROM card WHERE dashboardId = ?', [dashboardId]);
  await insertCards(
    transaction,
    drafts.map(({id, type, options}, order) => ({id, dashboardId, type, order, options})),
  );
};
