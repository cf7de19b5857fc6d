/** Which label stays when two meet. A guard adds its urgency, and the larger room wins a tie. */
export const RANK = { name: 0, room: 1, uneasyRoom: 2, device: 3, guard: 3, floor: 20, sought: 30 };
