'worklet';

import type { Point3D } from '../domain/geometry';

export interface Point {
  x: number;
  y: number;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function getElement<Element>(elements: ArrayLike<Element>, index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index must be from 0 to ${elements.length - 1}, received ${index}`);
  }
  return element;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the element at `fraction` (0 to 1) of the sorted `values`. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  return getElement(Float64Array.from(values).sort(), Math.round(fraction * (values.length - 1)));
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function computeDistance3D(from: Point3D, to: Point3D): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

/** Returns the direction in radians, clockwise from image right. */
export function computeDirection(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function computeVector(from: Point3D, to: Point3D): Point3D {
  return { x: to.x - from.x, y: to.y - from.y, z: to.z - from.z };
}

/** Returns the signed length of `vector` along `axis`. */
export function computeProjection(vector: Point3D, axis: Point3D): number {
  const dotProduct = vector.x * axis.x + vector.y * axis.y + vector.z * axis.z;
  return dotProduct / Math.hypot(axis.x, axis.y, axis.z);
}

/** Returns the cross product of two vectors, scaled to unit length. */
export function computeUnitNormal(first: Point3D, second: Point3D): Point3D {
  const x = first.y * second.z - first.z * second.y;
  const y = first.z * second.x - first.x * second.z;
  const z = first.x * second.y - first.y * second.x;
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}
