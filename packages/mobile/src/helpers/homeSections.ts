// The order of Home: starred bridges, then the rest by distance, or else
// alphabetically by region.

import {
  metresBetween,
  type Bridge,
  type Position,
  type Region,
} from '@spanlight/shared';

export type Section = 'starred' | 'nearby' | Region;

export interface PlacedBridge {
  bridge: Bridge;
  metres: number | null;
}

export type HomeItem = Section | PlacedBridge;

const SECTIONS: Section[] = ['starred', 'nearby', 'SEA', 'SFL'];

export function homeItems(
  bridges: Bridge[],
  starred: string[],
  position: Position | null
): HomeItem[] {
  const sorted = bridges
    .map(bridge => ({
      bridge,
      metres: position && metresBetween(position, bridge),
    }))
    .sort(
      (a, b) =>
        (a.metres ?? 0) - (b.metres ?? 0) ||
        a.bridge.name.localeCompare(b.bridge.name, 'en', { numeric: true })
    );

  function sectionOf({ id, region }: Bridge): Section {
    if (starred.includes(id)) return 'starred';
    return position ? 'nearby' : region;
  }

  return SECTIONS.flatMap(section => {
    const members = sorted.filter(
      ({ bridge }) => sectionOf(bridge) === section
    );
    return members.length > 0 ? [section, ...members] : [];
  });
}
