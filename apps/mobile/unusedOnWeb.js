// Metro does not tree-shake, so one import from a library brings all of it. The web build leaves
// out these parts, which the app never runs. To use one of them, delete its line.
const UNUSED = {
  'clipper2-ts/dist': ['Minkowski', 'RectClip', 'Triangulation'],
  'react-i18next/dist/es': ['IcuTrans', 'Trans'],
  'react-native-gesture-handler/lib/module': [
    'components/(DrawerLayout|GestureButtons|Pressable/|Swipeable|Text|touchables/)',
    'web_hammer/(?!NodeManager)',
  ],
  'react-native-reanimated/lib/module': [
    'component/(FlatList|PerformanceMonitor)',
    'layoutReanimation/(defaultAnimations|defaultTransitions)/',
    'layoutReanimation/web/(animation|transition)/',
    'screenTransition/',
  ],
};

const patterns = Object.entries(UNUSED).map(([root, parts]) => `${root}/(${parts.join('|')})`);
const pattern = new RegExp(`/node_modules/(${patterns.join('|')})`);

module.exports = (file) => pattern.test(file.replaceAll('\\', '/'));
