export const CHART_HEIGHT = 200;
export const VALUE_AXIS_WIDTH = 40;
const TIME_AXIS_HEIGHT = 20;
export const TIME_LABEL_WIDTH = 56;
export const PLOT_HEIGHT = CHART_HEIGHT - TIME_AXIS_HEIGHT;
/** Room for the line's ends and dots inside the plot. */
export const PLOT_INSET = 8;
