import {Hazard} from 'domain/hazards/hazard';
import {HazardList} from 'domain/hazards/hazardReport';
import {BoundingBox} from 'domain/map/boundingBox';
import {StrikeList} from 'domain/map/lightning';

export interface HazardSource {
  /** The hazards that are in force or announced. */
  list: (bbox: BoundingBox) => Promise<HazardList>;
  /** The hazard with its full text. Fails with "notFound" once it has ended or an update has replaced it. */
  getHazard: (id: string) => Promise<Hazard>;
  /** The lightning of the last two hours, oldest first. */
  listStrikes: (bbox: BoundingBox) => Promise<StrikeList>;
}
