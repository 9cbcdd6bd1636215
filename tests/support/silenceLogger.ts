import {logger} from 'logging/logger';

// Many tests cause failures on purpose. A test can read what was logged from these spies.
beforeEach(() => {
  jest.spyOn(logger, 'warn').mockReset().mockImplementation();
  jest.spyOn(logger, 'error').mockReset().mockImplementation();
});
