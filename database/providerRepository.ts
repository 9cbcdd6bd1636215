import {insertRow} from 'database/rows';
import {Provider, providerSchema} from 'domain/provider';
import {SqlExecutor} from 'services/Database';
import {parseValidItems} from 'utils/parseValidItems';

export const listProviders = async (executor: SqlExecutor): Promise<Provider[]> =>
  parseValidItems(providerSchema, await executor.queryRows('SELECT * FROM provider ORDER BY "order"'));

export const replaceProviders = async (transaction: SqlExecutor, providers: Provider[]): Promise<void> => {
  await transaction.runStatement('DELETE FROM provider');
  for (const [order, {id, name, attribution}] of providers.entries()) {
    await insertRow(transaction, 'provider', {id, name, attribution, order});
  }
};
