import type { ComfortLevel } from '@/domain/comfort/comfortBands';

import type { Scheme } from './palette';

const light = {
  floor: '#FFFDF9',
  outdoor: '#E2EBDA',
  tray: '#F1ECE4',
  wall: '#4A423D',
  furniture: '#EFE7DC',
  furnitureLine: '#D9CDBD',
  door: '#9F8970',
  window: '#8DB4C9',
  /** An open door or window. */
  open: '#D59B2D',
  /** One that is known to be closed, where that is the point of the view. */
  secure: '#6C9A73',
  /** One whose sensor does not answer. */
  silent: '#9A938C',
  alert: '#C5524F',
  grid: '#E5DFD8',
  selection: '#B36040',
};

export type PlanColors = typeof light;

const dark: PlanColors = {
  floor: '#2B2927',
  outdoor: '#232B25',
  tray: '#262422',
  wall: '#8D8479',
  furniture: '#3A3633',
  furnitureLine: '#504A45',
  door: '#8A8076',
  window: '#8DB4C9',
  open: '#E3AE45',
  secure: '#8FB393',
  silent: '#786F67',
  alert: '#E07A76',
  grid: '#33302C',
  selection: '#D9A08B',
};

export const PLAN_COLORS: Record<Scheme, PlanColors> = { light, dark };

type ComfortColors = Record<ComfortLevel | 'noData', string>;

/** Room tints for the map, the 3D view and their legends. Plain text stays readable on each. */
export const COMFORT_COLORS: Record<Scheme, ComfortColors> = {
  light: {
    cold: '#A9CBE6',
    comfortable: '#BFDBB6',
    warm: '#F5B48E',
    dry: '#F1D79B',
    humid: '#A9CBE6',
    good: '#BFDBB6',
    moderate: '#F1D79B',
    poor: '#EDA59B',
    noData: '#E9E3DB',
  },
  dark: {
    cold: '#33526D',
    comfortable: '#39553D',
    warm: '#80492C',
    dry: '#665528',
    humid: '#33526D',
    good: '#39553D',
    moderate: '#665528',
    poor: '#7C3D39',
    noData: '#302D2A',
  },
};

/** Top and bottom of the sky behind the plan. */
export const SKY_COLORS: Record<Scheme, Record<'day' | 'dusk' | 'night', [string, string]>> = {
  light: {
    day: ['#E4EDF0', '#F7F3EE'],
    dusk: ['#F2DACB', '#F6E8DA'],
    night: ['#1B2030', '#2B2727'],
  },
  dark: {
    day: ['#2F3D47', '#2A2927'],
    dusk: ['#3D2F36', '#2A2220'],
    night: ['#151927', '#1E1C1A'],
  },
};
