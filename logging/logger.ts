import {consoleTransport, logger as loggerFactory} from 'react-native-logs';

/** Writes to the device log. Never pass it coordinates, location names or keys. */
export const logger = loggerFactory.createLogger({severity: 'warn', transport: consoleTransport});
