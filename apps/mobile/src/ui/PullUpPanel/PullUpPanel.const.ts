export const PANEL_GRIP_HEIGHT = 24;
