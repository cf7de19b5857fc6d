/** The largest home that the app opens. Its plan takes 1.5 of the 1.9 MB that a stored value may. */
export const MOST_ACCESSORIES = 5000;
