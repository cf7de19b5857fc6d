export const DESTINATIONS = [
  { name: 'map', href: '/', icon: 'floor-plan', routeNames: ['index'] },
  { name: 'rooms', href: '/rooms', icon: 'view-grid-outline', routeNames: ['rooms'] },
  {
    name: 'routines',
    href: '/scenes',
    icon: 'play-circle-outline',
    routeNames: ['scenes', 'automations'],
  },
  {
    name: 'insights',
    href: '/environment',
    icon: 'chart-line',
    routeNames: ['environment', 'insights', 'assistant'],
  },
  { name: 'settings', href: '/settings', icon: 'cog-outline', routeNames: ['settings'] },
] as const;
