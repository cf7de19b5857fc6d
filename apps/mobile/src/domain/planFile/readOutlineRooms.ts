import { boundsOf, padBounds } from '../geometry/bounds';
import { indexByBox } from '../geometry/boxIndex';
import { polygonArea } from '../geometry/polygon';
import { cut, regionArea, regionOfRings } from '../geometry/region';
import { groupBy } from '../plan/groupBy';
import { DEFAULT_ROOM_HEIGHT_M, type Room } from '../plan/plan.schema';
import { findNameProblem } from '../plan/validateRoom';
import { fitName, guessRoomUse, tidySpaces } from '../plan/roomName';
import { foldText } from '../text/foldText';
import type { Outline } from './outline.schema';
import type { ImportContext, ImportNote } from './planFile.typings';
import { tidyOutline } from './tidyOutline';

/** An outline with less than this share of its area to itself adds nothing to the plan. */
const OWN_SHARE = 0.1;

interface Candidate {
  room: Room;
  /** As the file has it; empty if it has none. */
  givenName: string;
  tidied: boolean;
  hadHoles: boolean;
  area: number;
}

/**
 * Drawing programs write ceilings and floor finishes as extra, nameless rooms over the real ones.
 * A named room is left out only if it repeats another.
 */
function findCovered(floor: Candidate[]): Candidate[] {
  const search = indexByBox(floor, ({ room }) => boundsOf(room.polygon));
  const kept = new Set(floor);
  const isCoveredBy = ({ room, area }: Candidate, others: Candidate[]) =>
    others.length > 0 &&
    regionArea(
      cut(regionOfRings([room.polygon]), regionOfRings(others.map((other) => other.room.polygon))),
    ) <
      area * OWN_SHARE;

  const leastWantedFirst = [...floor]
    .reverse()
    .sort((p, q) => Number(p.givenName !== '') - Number(q.givenName !== ''));
  return leastWantedFirst.filter((candidate) => {
    const rivals = search(padBounds(boundsOf(candidate.room.polygon), -0.01)).filter(
      (other) =>
        other !== candidate &&
        kept.has(other) &&
        (candidate.givenName === '' || other.area * (1 - OWN_SHARE) < candidate.area),
    );
    return isCoveredBy(candidate, rivals) && kept.delete(candidate);
  });
}

/** Each platform room goes to the largest room of its name, whatever the case and accents. */
function linkByName(candidates: Candidate[], { platformRooms }: ImportContext) {
  const unclaimed = groupBy(platformRooms, ({ name }) => foldText(name));
  for (const { room, givenName } of [...candidates].sort((p, q) => q.area - p.area)) {
    room.platformRoomId = unclaimed.get(foldText(givenName))?.shift()?.id ?? null;
  }
}

export function readOutlineRooms(entries: Outline['rooms'], context: ImportContext) {
  const notes: ImportNote[] = [];
  const candidates = entries.flatMap((entry, index): Candidate | [] => {
    const givenName = tidySpaces(entry.name);
    const name = fitName(givenName) || context.nameRoom(index + 1);
    const outline = tidyOutline(entry.polygon);
    if (!outline.polygon) {
      notes.push({ code: outline.fault, name });
      return [];
    }
    const room: Room = {
      id: context.newId(),
      platformRoomId: null,
      name,
      polygon: outline.polygon,
      floorLevel: entry.floorLevel,
      heightM: DEFAULT_ROOM_HEIGHT_M,
      kind: guessRoomUse(givenName) === 'outdoor' ? 'outdoor' : 'indoor',
    };
    const hadHoles = entry.holes.length > 0;
    return { room, givenName, hadHoles, tidied: outline.tidied, area: polygonArea(room.polygon) };
  });

  const floors = groupBy(candidates, ({ room }) => room.floorLevel);
  const covered = new Set([...floors.values()].flatMap(findCovered));
  const kept = candidates.filter((candidate) => !covered.has(candidate));
  linkByName(kept, context);

  for (const { room } of covered) notes.push({ code: 'covered', name: room.name });
  for (const { room, givenName, tidied, hadHoles } of kept) {
    const problem = findNameProblem(givenName);
    if (problem)
      notes.push({ code: problem === 'nameEmpty' ? 'named' : 'shortened', name: room.name });
    if (tidied) notes.push({ code: 'tidied', name: room.name });
    if (hadHoles) notes.push({ code: 'filled', name: room.name });
  }
  return { rooms: kept.map(({ room }) => room), notes };
}
