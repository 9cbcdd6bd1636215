import {Location} from 'domain/location';
import {LocalDate} from 'domain/time/localDate';

export interface AstronomyDayProps {
  date: LocalDate;
  location: Location;
}
