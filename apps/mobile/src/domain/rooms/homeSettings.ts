import * as v from 'valibot';

const accessorySettingsSchema = v.partial(
  v.object({
    /** Shown at the top of the overview. */
    favourite: v.boolean(),
    /** Left out of lists. */
    hidden: v.boolean(),
    /** Overrides what an outlet's name suggests. */
    protected: v.boolean(),
    /** Whether "Turn off all" takes a switch that the platform does not class as an outlet. */
    joinsBulk: v.boolean(),
  }),
);

const roomSettingsSchema = v.partial(
  v.object({
    /** The comfort band, in °C. */
    band: v.object({ min: v.number(), max: v.number() }),
    /** The accessory that the user chose to speak for each metric. */
    sensors: v.record(v.picklist(['temp', 'humidity', 'aqi', 'co2', 'pm25']), v.string()),
  }),
);

/** What the user has said about a home's rooms and accessories, beyond its plan. */
export const homeSettingsSchema = v.object({
  /** By accessory id. */
  accessories: v.record(v.string(), accessorySettingsSchema),
  /** By room key. */
  rooms: v.record(v.string(), roomSettingsSchema),
  /** Room keys. Rooms that are not listed follow in their own order. */
  roomOrder: v.array(v.string()),
});

export type AccessorySettings = v.InferOutput<typeof accessorySettingsSchema>;
export type RoomSettings = v.InferOutput<typeof roomSettingsSchema>;
export type HomeSettings = v.InferOutput<typeof homeSettingsSchema>;

export const DEFAULT_HOME_SETTINGS: HomeSettings = { accessories: {}, rooms: {}, roomOrder: [] };
