/** "Kitchen ceiling" and "Luce cucina" need not repeat their room, unless too little would be left. */
export function shortenName(name: string, roomName: string): string {
  const [lower, room] = [name.toLowerCase(), roomName.toLowerCase()];
  let rest = '';
  if (lower.startsWith(`${room} `)) rest = name.slice(room.length);
  // "Door to garage" is no "Door to".
  else if (lower.endsWith(` ${room}`))
    rest = /^\S+(?= $)/.exec(name.slice(0, -room.length))?.[0] ?? '';
  rest = rest.replace(/^[\s:·–-]+/, '');
  return /^[^\d\s(].{2}/.test(rest) ? rest.charAt(0).toUpperCase() + rest.slice(1) : name;
}
