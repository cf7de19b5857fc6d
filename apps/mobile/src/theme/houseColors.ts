import type { Scheme } from './palette';

const light = {
  wall: '#E5D9CA',
  innerCap: '#FAF5EC',
  outerCap: '#FAF5EC',
  slab: '#C9B39A',
  /** An outdoor room with no reading: never green, which would say comfortable. */
  paving: '#DDD2C2',
  wood: '#D9BA96',
  cabinet: '#F6EFE4',
  linen: '#FFFDF8',
  fabric: '#EADFD0',
  throw: '#D08B6C',
  metal: '#7D736B',
  water: '#BBD6DE',
  railing: '#CFE0E6',
  frame: '#FFFDF8',
  door: '#CFA77E',
  glass: '#9EC5D9',
  blind: '#F3E3C6',
  curtain: '#DDA58B',
  unlit: '#E6DED2',
  heating: '#D9622B',
  cooling: '#2F80BF',
  motion: '#D9825B',
  /** What everything fades towards on the Security layer. */
  faded: '#E4E0DA',
};

export type HouseColors = typeof light;

const dark: HouseColors = {
  wall: '#575049',
  innerCap: '#7D746A',
  outerCap: '#8D8479',
  slab: '#4A423A',
  paving: '#48423B',
  wood: '#75604A',
  cabinet: '#665F57',
  linen: '#8A847C',
  fabric: '#6B635A',
  throw: '#87573F',
  metal: '#2B2826',
  water: '#46606B',
  railing: '#5D7480',
  frame: '#8A847C',
  door: '#75604A',
  glass: '#3F5A72',
  blind: '#7F735F',
  curtain: '#865F4E',
  unlit: '#6E675F',
  heating: '#FF9A62',
  cooling: '#7DBDF0',
  motion: '#E39A78',
  faded: '#393735',
};

/** The materials of the 3D view. */
export const HOUSE_COLORS: Record<Scheme, HouseColors> = { light, dark };
