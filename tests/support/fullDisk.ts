import {openNodeSqliteDriver} from 'tests/support/nodeSqliteDriver';
import {createTestServices} from 'tests/support/testServices';

const rejectWrite = () => Promise.reject(new Error('database or disk is full'));

/** After `failWrites`, every write to SQLite, to a file and to secure storage rejects. Reads still succeed, as on a full disk. */
export const createFullDiskServices = () => {
  const driver = openNodeSqliteDriver();
  const services = createTestServices({driver});
  const failWrites = () => {
    driver.runStatement = rejectWrite;
    services.photoStorage.writePhoto = rejectWrite;
    services.fileTransfer.shareJsonFile = rejectWrite;
    services.fileTransfer.shareCalendarFile = rejectWrite;
    services.secureStorage.setSecret = rejectWrite;
  };
  return {services, failWrites};
};
