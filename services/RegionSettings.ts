import {Units} from 'domain/units';

/** The phone's regional preferences. */
export interface RegionSettings {
  /** BCP 47, for example "pt-PT". */
  languageTag: string;
  /** An IANA name. */
  timezone: string;
  units: Units;
  uses24HourClock: boolean;
}
