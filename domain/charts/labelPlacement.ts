import {clamp, maxBy, range} from 'es-toolkit';

const CANDIDATE_SPACING = 12;
const LINE_CLEARANCE = 3;
const MAX_USEFUL_SEPARATION = 20;
const SLOPE_PENALTY = 0.1;
const CLAMP_PENALTY = 10;
const OVERLAP_PENALTY = 1000;

export interface Coordinate {
  x: number;
  y: number;
}

export interface Box extends Coordinate {
  width: number;
  height: number;
}

interface LabelRequest {
  size: Pick<Box, 'width' | 'height'>;
  line: Coordinate[];
  /** The area below `line` is drawn, so the label must not cover it. */
  isFilled: boolean;
  otherLines: Coordinate[];
  occupiedBoxes: Box[];
  plot: Box;
}

const isOverlapping = (first: Box, second: Box): boolean =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

const listCandidates = (x: number, {size, line, isFilled, otherLines, occupiedBoxes, plot}: LabelRequest): {box: Box; score: number}[] => {
  const listCoveredYs = (points: Coordinate[]): number[] =>
    points.filter(point => x <= point.x && point.x <= x + size.width).map(({y}) => y);
  const ownYs = listCoveredYs(line);
  if (ownYs.length === 0) {
    return [];
  }
  const otherYs = listCoveredYs(otherLines);
  const top = Math.min(...ownYs);
  const bottom = Math.max(...ownYs);
  const above = {y: top - LINE_CLEARANCE - size.height, separation: Math.min(...otherYs) - top};
  const below = {y: bottom + LINE_CLEARANCE, separation: bottom - Math.max(...otherYs)};

  return (isFilled ? [above] : [above, below]).map(({y, separation}) => {
    const box = {...size, x, y: clamp(y, plot.y, plot.y + plot.height - size.height)};
    const overlapCount = occupiedBoxes.filter(occupiedBox => isOverlapping(box, occupiedBox)).length;
    const penalty = SLOPE_PENALTY * (bottom - top) + CLAMP_PENALTY * Math.abs(box.y - y) + OVERLAP_PENALTY * overlapCount;
    return {box, score: Math.min(separation, MAX_USEFUL_SEPARATION) - penalty};
  });
};

/**
 * The two highest and the two lowest points at each x. Without any one line's points, they still hold the extremes of the other lines,
 * which is all that `otherLines` needs. Passing every point instead would be quadratic in the number of lines.
 */
export const listOutermostPoints = (points: Coordinate[]): Coordinate[] => {
  const sortedPoints = [...points].sort((first, second) => first.x - second.x || first.y - second.y);
  return sortedPoints.filter(({x}, index) => sortedPoints[index - 2]?.x !== x || sortedPoints[index + 2]?.x !== x);
};

/** Puts a label beside `line` where it is the outermost line, so that the label cannot be read as another line's. */
export const findLabelBox = (request: LabelRequest): Box | undefined => {
  const {plot, size} = request;
  const maxX = plot.x + plot.width - size.width;
  const candidates = [...range(plot.x, maxX, CANDIDATE_SPACING), maxX].flatMap(x => listCandidates(x, request));
  return maxBy(candidates, ({score}) => score)?.box;
};
