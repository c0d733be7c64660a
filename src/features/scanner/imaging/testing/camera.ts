import {
  mapCorners,
  WHOLE_PHOTO,
  type Corners,
  type Point,
  type Size,
} from '../../detection/corners';

export type Pose = {
  /** In degrees: the sheet spins on the desk, leans back from the camera, and swings sideways. */
  spin: number;
  lean: number;
  swing: number;
  /** From the lens to the middle of the sheet, in lengths of its longer side. */
  range: number;
  /** How far off centre the sheet is, in the same unit. */
  shift: Point;
  /** As a share of the photo's diagonal. */
  focalLength: number;
};

/** Where a pinhole camera sees the corners of a sheet, in pixels. */
export function project(sheet: Size, pose: Pose, photo: Size): Corners {
  const unit = Math.max(sheet.width, sheet.height);
  const focal = pose.focalLength * Math.hypot(photo.width, photo.height);
  return mapCorners(WHOLE_PHOTO, (corner) => {
    const flatX = ((corner.x - 0.5) * sheet.width) / unit;
    const flatY = ((corner.y - 0.5) * sheet.height) / unit;
    const [spunX, spunY] = rotate(flatX, flatY, pose.spin);
    const [y, leanDepth] = rotate(spunY, 0, -pose.lean);
    const [x, depth] = rotate(spunX, leanDepth, pose.swing);
    const scale = focal / (pose.range + depth);
    return {
      x: photo.width / 2 + (x + pose.shift.x) * scale,
      y: photo.height / 2 + (y + pose.shift.y) * scale,
    };
  });
}

/** Steps back until the whole sheet is in the photo. */
export function projectWhole(sheet: Size, pose: Pose, photo: Size): Corners {
  const corners = project(sheet, pose, photo);
  const margins = corners.flatMap(({ x, y }) => [x, y, photo.width - x, photo.height - y]);
  if (Math.min(...margins) > photo.width * 0.02) return corners;
  return projectWhole(sheet, { ...pose, range: pose.range * 1.03 }, photo);
}

function rotate(a: number, b: number, degrees: number): [number, number] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [a * cos - b * sin, a * sin + b * cos];
}
