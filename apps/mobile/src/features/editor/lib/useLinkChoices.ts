import { useMemo } from 'react';

import { getPlan } from '@/domain/editor/editorState';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import type { Opening } from '@/domain/plan/plan.schema';
import { getLinkRole, resolveLinks, type OpeningLinks } from '@/domain/plan/resolveLinks';
import { useDirectory } from '@/hooks/useHome';

import { useEditorState } from './useEditor';

const UNLINKED: OpeningLinks = { contactId: null, lockId: null };
/** Up to this many sensors and locks are all offered. Beyond it, only those of the rooms beside. */
const SHORT_LIST = 12;

/** What an opening is linked to now, and what it could be linked to. */
export function useLinkChoices(opening: Opening) {
  const plan = getPlan(useEditorState());
  const { accessories } = useDirectory();
  return useMemo(() => {
    const links = resolveLinks(plan, accessories).get(opening.id) ?? UNLINKED;
    const roomIds = deriveFloor(plan, opening.floorLevel).openings.find(
      (item) => item.opening === opening,
    )?.roomIds;
    const beside = plan.rooms.filter(({ id }) => roomIds?.includes(id));
    const placedBeside = new Set(
      plan.placements.flatMap((spot) =>
        roomIds?.includes(spot.roomId ?? '') ? spot.accessoryId : [],
      ),
    );

    const linkable = accessories.filter(getLinkRole);
    const choices = linkable.filter(
      ({ id, roomPlatformId }) =>
        linkable.length <= SHORT_LIST ||
        Object.values(links).includes(id) ||
        placedBeside.has(id) ||
        beside.some((room) => roomPlatformId !== null && room.platformRoomId === roomPlatformId),
    );
    return { links, choices };
  }, [plan, accessories, opening]);
}
