import {capitalize} from 'es-toolkit';

import {AlertChoices} from 'domain/alerts/alertSubscription';
import {Severity} from 'domain/hazards/hazard';
import {getLocationTitle, Location} from 'domain/location';
import {LocalNotification} from 'domain/notifications/localNotification';
import {Instant} from 'domain/time/instant';
import {TimeFormatter} from 'domain/time/timeFormatter';
import {formatDistanceKm, Units} from 'domain/units';

export interface PushMessage {
  /** The same in every delivery of one event. A rise in severity has a new id. */
  id: string;
  /** "alert" or "lightning". The server can add values, which are treated as "alert". */
  kind: string;
  hazardId: string | null;
  locationIds: string[];
  title: string;
  body: string;
  severity: Severity | null;
  /** From the location to the strike. */
  distanceKm?: number;
  /** The start of the alert, which can be in the future, or the time of the strike. */
  start: Instant;
  expiresAt: Instant;
}

interface NotificationContext {
  /** Those that the message concerns. A tap opens the first. */
  locations: [Location, ...Location[]];
  now: Instant;
  timeFormatter: TimeFormatter;
  units: Units;
}

export const isSubscribedTo = ({official, lightningKm}: AlertChoices, kind: string): boolean =>
  kind === 'lightning' ? lightningKm !== null : official;

/** The server's title gives a distance in kilometres. */
const formatTitle = ({kind, title, distanceKm}: PushMessage, units: Units): string =>
  kind !== 'lightning' || distanceKm === undefined ? title : `Lightning about ${formatDistanceKm(Math.max(distanceKm, 1), units)} away`;

/** The body names the time, because a closed app can show the notification late. */
export const createPushNotification = (
  message: PushMessage,
  {locations, now, timeFormatter, units}: NotificationContext,
): LocalNotification => {
  const {kind, hazardId, severity, start, body} = message;
  const id = `push-${message.id}`;
  const title = `${locations.map(getLocationTitle).join(', ')}: ${formatTitle(message, units)}`;
  const locationId = locations[0].id;
  const timeText = timeFormatter.formatRelativeTime(start, now);

  if (kind === 'lightning') {
    return {
      id,
      title,
      channel: 'lightning',
      body: `At ${timeText}. ${body}`,
      target: {type: 'lightning', locationId},
      isTimeSensitive: true,
    };
  }
  return {
    id,
    title,
    channel: 'alerts',
    body: `${capitalize(severity ?? 'official')} alert ${start > now ? 'from' : 'since'} ${timeText}. ${body}`,
    target: hazardId === null ? {type: 'location', locationId} : {type: 'hazard', locationId, hazardId},
    isTimeSensitive: severity !== 'minor',
  };
};
