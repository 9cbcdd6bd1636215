import {DEG2RAD} from 'astronomy-engine';
import {round} from 'es-toolkit';

/** The SVG path of the lit part of a Moon centred on the origin. A waxing Moon is lit on the right, or on the left south of the equator. */
export const createLitMoonPath = (phaseAngle: number, lat: number, radius: number): string => {
  const isWaxing = phaseAngle < 180;
  const isLitOnRight = lat < 0 ? !isWaxing : isWaxing;
  const terminatorOffset = round(radius * Math.cos(phaseAngle * DEG2RAD), 2);
  const isCrescent = terminatorOffset > 0;
  const limbSweep = Number(isLitOnRight);
  const terminatorSweep = Number(isLitOnRight !== isCrescent);
  return `M0 ${-radius}A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}A${Math.abs(terminatorOffset)} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}z`;
};
