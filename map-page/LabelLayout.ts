import {Bounds, bounds, Point} from 'leaflet';

// Slightly above the mean of Lato Bold, so that no text has to be measured.
const CHARACTER_WIDTH_EM = 0.58;

/** Records which parts of the screen are occupied, in container pixels. */
export class LabelLayout {
  private readonly boxes: Bounds[] = [];

  constructor(private readonly fontScale: number) {}

  /** The box of a line of text whose left edge has its midpoint at `anchor`. */
  estimateTextBox(anchor: Point, text: string, fontSize: number): Bounds {
    const scaledSize = fontSize * this.fontScale;
    return bounds(anchor.subtract([0, scaledSize / 2]), anchor.add([text.length * CHARACTER_WIDTH_EM * scaledSize, scaledSize / 2]));
  }

  isFree(box: Bounds): boolean {
    return !this.boxes.some(occupiedBox => occupiedBox.overlaps(box));
  }

  reserveBox(box: Bounds): void {
    this.boxes.push(box);
  }
}

export const padBox = (box: Bounds, padding: number): Bounds =>
  bounds(box.getTopLeft().subtract([padding, padding]), box.getBottomRight().add([padding, padding]));

export const createSquareBox = (center: Point, size: number): Bounds => padBox(bounds(center, center), size / 2);
