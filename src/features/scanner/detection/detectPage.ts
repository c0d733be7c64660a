import { mapCorners, WHOLE_PHOTO, type Corners } from './corners';
import { findEdges } from './edges';
import { findOutlines } from './outlines';
import { erasePrint, toPlane, type Thumbnail } from './plane';
import { layTracks } from './tracks';
import { voteForLines } from './voteForLines';

/** The longer side of the thumbnail that the detector's distances are chosen for. */
export const THUMBNAIL_SIDE = 256;

/** When it is not sure, the corners are those of the whole photo. */
export type Detection = { corners: Corners; sure: boolean };

export function detectPage(thumbnail: Thumbnail): Detection {
  for (const toGrey of [Math.min, Math.max]) {
    const edges = findEdges(erasePrint(toPlane(thumbnail, toGrey)));
    const tracks = voteForLines(edges).flatMap((line) => layTracks(line, edges));
    const [best] = findOutlines(tracks, thumbnail);
    if (best?.sides.every((side) => side.support >= 0.5)) {
      const corners = mapCorners(best.corners, ({ x, y }) => ({
        x: Math.min(Math.max((x + 0.5) / thumbnail.width, 0), 1),
        y: Math.min(Math.max((y + 0.5) / thumbnail.height, 0), 1),
      }));
      return { corners, sure: true };
    }
  }
  return { corners: WHOLE_PHOTO, sure: false };
}
