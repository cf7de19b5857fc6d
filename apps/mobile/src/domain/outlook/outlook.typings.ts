export const KINDS_OF_WEATHER = [
  'sunny',
  'clearNight',
  'partlyCloudy',
  'cloudy',
  'fog',
  'rain',
  'pouring',
  'snow',
  'sleet',
  'hail',
  'storm',
  'windy',
  'exceptional',
] as const;

export type WeatherCondition = (typeof KINDS_OF_WEATHER)[number];

/** One of the platform's own weather feeds. */
export interface WeatherFeed {
  /** The platform's id. */
  id: string;
  /** As the platform names it. */
  name: string;
  /** Null while the feed has no value. */
  current: {
    /** °C. */
    temperature: number | null;
    /** The sky. */
    condition: WeatherCondition;
    /** When the feed last reported, in epoch milliseconds. */
    fetchedAt: number;
  } | null;
}

export interface CalendarEvent {
  /** Unique among the events of one request. */
  id: string;
  /** As its author wrote it. */
  title: string;
  /** Epoch milliseconds. */
  start: number;
  /** Epoch milliseconds. */
  end: number;
  /** Spans whole days, from midnight in the home's time zone. */
  allDay: boolean;
}
