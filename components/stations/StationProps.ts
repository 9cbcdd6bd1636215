import {StationOverview} from 'domain/stations/pollState';

export interface StationProps {
  overview: StationOverview;
}
