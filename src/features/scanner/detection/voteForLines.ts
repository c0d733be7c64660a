import type { Edges } from './edges';
import type { Line } from './line';

const LINE_COUNT = 40;
const ANGLES = 180;
const ANGLE_STEP = (2 * Math.PI) / ANGLES;
/** A pixel's direction is rough, so it also votes this many angle steps to either side. */
const ANGLE_SLACK = 3;
/** An edge of this contrast has a full vote, so a long faint edge beats a short stark one. */
const FULL_VOTE = 24;
const FEWEST_VOTES = 8 * FULL_VOTE;

const COS = Float32Array.from({ length: ANGLES }, (_, angle) => Math.cos(angle * ANGLE_STEP));
const SIN = Float32Array.from({ length: ANGLES }, (_, angle) => Math.sin(angle * ANGLE_STEP));

/** A line, named by the way that it faces and by its distance from the picture's centre. */
type Candidate = { angle: number; offset: number; votes: number };

/** Every edge pixel votes for the lines that it could be part of (a Hough transform). */
export function voteForLines(edges: Edges): Line[] {
  const winners: Candidate[] = [];
  for (const candidate of findPeaks(countVotes(edges)).sort((a, b) => b.votes - a.votes)) {
    if (!winners.some((winner) => isSameLine(winner, candidate))) winners.push(candidate);
    if (winners.length === LINE_COUNT) break;
  }
  return winners.map(({ angle, offset }) => ({
    x: edges.width / 2 + offset * COS[angle]!,
    y: edges.height / 2 + offset * SIN[angle]!,
    dx: SIN[angle]!,
    dy: -COS[angle]!,
  }));
}

/** For each angle, the votes for each distance from the centre. Distance 0 is the middle slot. */
function countVotes({ width, height, pixels, contrast, facing }: Edges): Uint16Array[] {
  const reach = Math.ceil(Math.hypot(width, height) / 2);
  const tallies = Array.from({ length: ANGLES }, () => new Uint16Array(2 * reach + 1));
  for (const pixel of pixels) {
    const x = (pixel % width) - width / 2;
    const y = Math.floor(pixel / width) - height / 2;
    const vote = Math.min(Math.round(contrast[pixel]!), FULL_VOTE);
    const ownAngle = Math.round(facing[pixel]! / ANGLE_STEP) + ANGLES;
    for (let slack = -ANGLE_SLACK; slack <= ANGLE_SLACK; slack++) {
      const angle = (ownAngle + slack) % ANGLES;
      tallies[angle]![Math.round(x * COS[angle]! + y * SIN[angle]!) + reach]! += vote;
    }
  }
  return tallies;
}

/** The lines with more votes than those beside them. One that lies between two slots gets both. */
function findPeaks(tallies: Uint16Array[]): Candidate[] {
  const candidates: Candidate[] = [];
  tallies.forEach((tally, angle) => {
    const reach = (tally.length - 1) / 2;
    for (let slot = 1; slot < 2 * reach; slot++) {
      const votes = tally[slot]!;
      if (votes >= FEWEST_VOTES && votes > tally[slot - 1]! && votes >= tally[slot + 1]!) {
        const spilled = Math.max(tally[slot - 1]!, tally[slot + 1]!);
        candidates.push({ angle, offset: slot - reach, votes: votes + spilled });
      }
    }
  });
  return candidates;
}

function isSameLine(a: Candidate, b: Candidate): boolean {
  const apart = Math.abs(a.angle - b.angle);
  const steps = Math.min(apart, ANGLES - apart);
  return steps <= ANGLE_SLACK && Math.abs(a.offset - b.offset) <= 2 + 2 * steps;
}
