import {createFakeServices, FAKE_START_TIME} from 'dev/fakes/fakeServices';
import {openNodeSqliteDriver} from 'tests/support/nodeSqliteDriver';

export const createTestServices = ({now = FAKE_START_TIME, driver = openNodeSqliteDriver()} = {}) => createFakeServices(driver, now);
