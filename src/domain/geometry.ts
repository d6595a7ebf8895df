export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle. `x` and `y` are its top-left corner. */
export interface Box extends Size {
  x: number;
  y: number;
}

export interface Point3D {
  x: number;
  y: number;
  z: number;
}

/** Clockwise degrees from portrait, as seen by a person who faces the screen. */
export type Rotation = 0 | 90 | 180 | 270;
