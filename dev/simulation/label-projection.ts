import { getDefaultFocalLengthPx } from "@/detection/field-of-view";
import type { Point } from "@/detection/geometry";
import type { Label } from "@/label-format/label";
import type { LabelPoint } from "@/label-format/marker-geometry";
import { toRadians, type CameraModel } from "./camera-model";

/** A label and its pose in front of the camera. */
export interface PlacedLabel {
  label: Label;
  /** Frame position of the QR's centre. */
  center: Point;
  /** Depth of the QR's centre along the optical axis. */
  distanceM: number;
  /** Clockwise rotation of the label on its pack. */
  rollDegrees?: number;
  /** Rotation of the pack about its vertical axis; positive moves the right edge away. */
  yawDegrees?: number;
  /** Clockwise rotation of the whole pack about the optical axis, applied after the yaw. */
  packRollDegrees?: number;
  /** Wraps the label around an upright can. */
  canRadiusMm?: number;
  /** Scales the reflected light; 1 by default. */
  illumination?: number;
  /** Fractions of the light that ink and paper reflect. */
  reflectance?: { ink: number; paper: number };
}

export interface LabelProjection {
  toFrame(point: LabelPoint): Point;
  /** Null when the pixel's ray misses the can. */
  toLabel(x: number, y: number): LabelPoint | null;
}

type Vector = readonly [number, number, number];

function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** Ray parameter of the near intersection with the cylinder that touches z = 0 at x = 0. */
function intersectCan(origin: Vector, rayX: number, rayZ: number, radius: number): number {
  const originZ = origin[2] - radius;
  const a = rayX * rayX + rayZ * rayZ;
  const halfB = origin[0] * rayX + originZ * rayZ;
  const c = origin[0] * origin[0] + originZ * originZ - radius * radius;
  return (-halfB - Math.sqrt(halfB * halfB - a * c)) / a;
}

/** Full perspective projection. Lengths inside are in QR widths. */
export function createLabelProjection(placed: PlacedLabel, camera: CameraModel): LabelProjection {
  const focalLength = getDefaultFocalLengthPx(camera.width, camera.height);
  const depth = (placed.distanceM * 1000) / placed.label.widthMm;
  const radius =
    placed.canRadiusMm === undefined ? null : placed.canRadiusMm / placed.label.widthMm;
  const roll = toRadians(placed.rollDegrees ?? 0);
  const yaw = toRadians(placed.yawDegrees ?? 0);
  const packRoll = toRadians(placed.packRollDegrees ?? 0);
  const [cosRoll, sinRoll] = [Math.cos(roll), Math.sin(roll)];
  const [cosYaw, sinYaw] = [Math.cos(yaw), Math.sin(yaw)];
  const [cosPack, sinPack] = [Math.cos(packRoll), Math.sin(packRoll)];
  // The pack's axes in camera coordinates.
  const right: Vector = [cosYaw * cosPack, cosYaw * sinPack, sinYaw];
  const down: Vector = [-sinPack, cosPack, 0];
  const inward: Vector = [-sinYaw * cosPack, -sinYaw * sinPack, cosYaw];

  function getRay(x: number, y: number): Vector {
    return [(x - camera.width / 2) / focalLength, (y - camera.height / 2) / focalLength, 1];
  }

  const centerRay = getRay(placed.center.x, placed.center.y);
  const cameraInPack: Vector = [
    -depth * dot(centerRay, right),
    -depth * dot(centerRay, down),
    -depth * dot(centerRay, inward),
  ];

  function toFrame({ u, v }: LabelPoint): Point {
    const arc = u * cosRoll - v * sinRoll;
    const packY = u * sinRoll + v * cosRoll;
    const packX = radius === null ? arc : radius * Math.sin(arc / radius);
    const packZ = radius === null ? 0 : radius * (1 - Math.cos(arc / radius));
    const [x, y, z] = centerRay.map(
      (component, axis) =>
        component * depth + packX * right[axis] + packY * down[axis] + packZ * inward[axis],
    );
    return {
      x: camera.width / 2 + (focalLength * x) / z,
      y: camera.height / 2 + (focalLength * y) / z,
    };
  }

  function toLabel(x: number, y: number): LabelPoint | null {
    const ray = getRay(x, y);
    const rayX = dot(ray, right);
    const rayZ = dot(ray, inward);
    const length =
      radius === null ? -cameraInPack[2] / rayZ : intersectCan(cameraInPack, rayX, rayZ, radius);
    if (!(length > 0)) return null;
    const packX = cameraInPack[0] + length * rayX;
    const packY = cameraInPack[1] + length * dot(ray, down);
    const packZ = cameraInPack[2] + length * rayZ;
    const arc = radius === null ? packX : radius * Math.atan2(packX, radius - packZ);
    return { u: arc * cosRoll + packY * sinRoll, v: packY * cosRoll - arc * sinRoll };
  }

  return { toFrame, toLabel };
}
